import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { Button } from '../../../components/Button.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { openRoute } from '../../../components/navigation.js';
import { Text } from '../../../components/Text.js';
import { ELIGIBILITY_LIMITS } from '../../../domain/rewards/eligibility.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { claimTask } from '../../../store/rewards/thunks.js';
import { ClaimButton } from '../coins/ClaimButton.js';
import { useLocalizer } from '../useLocalizer.js';

const ROUTES_BY_ACTIVITY = {
  invoice: '/scan',
  community: '/scan',
  carrier: '/barcode',
  referral: '/referral',
  offer: '/offers',
};

export function TaskSheet({ task, titles, onClose }) {
  const { t } = useTranslation('rewards');
  const { formatMonthDay, formatNumber } = useFormatters();
  const localize = useLocalizer();
  const activity = task.source === 'carrier' ? 'carrier' : task.kind;
  const rewardTitle = titles.find(({ id }) => id === task.rewardTitle);

  function openActivity() {
    onClose();
    openRoute(ROUTES_BY_ACTIVITY[activity]);
  }

  return (
    <BottomSheet isVisible title={localize(task.title)} onClose={onClose}>
      {task.recentInvoiceCount > 0 && (
        <Banner
          icon="bulb-outline"
          message={t('tasks.reason', {
            count: task.recentInvoiceCount,
            category: t(`common:categories.${task.category}`),
          })}
        />
      )}
      <ListGroup>
        <DetailRow
          label={t('tasks.progress')}
          value={`${formatNumber(task.progress)} / ${formatNumber(task.target)}`}
        />
        {task.kind === 'community' && (
          <DetailRow label={t('tasks.contribution')} value={formatNumber(task.contribution)} />
        )}
        <DetailRow label={t('tasks.reward')} value={t('coins.amount', { count: task.rewardCoins })} />
        {rewardTitle && <DetailRow label={t('tasks.rewardTitle')} value={localize(rewardTitle.name)} />}
        {task.endDate && <DetailRow label={t('tasks.deadline')} value={formatMonthDay(task.endDate)} />}
        {task.recurrence !== 'once' && <DetailRow label={t('tasks.repeats')} value={t(`tasks.${task.recurrence}`)} />}
      </ListGroup>
      <Text variant="footnote" color="secondary">
        {t(`tasks.rules.${task.kind}`, ELIGIBILITY_LIMITS)}
      </Text>
      {task.state === 'open' && <Button label={t(`tasks.actions.${activity}`)} onPress={openActivity} />}
      {task.state === 'done' && <ClaimButton isFullWidth coins={task.rewardCoins} claimThunk={claimTask(task.id)} />}
      {task.state === 'claimed' && <Button isDisabled icon="checkmark" label={t('tasks.states.claimed')} />}
    </BottomSheet>
  );
}
