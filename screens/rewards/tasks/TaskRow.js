import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { IconTile } from '../../../components/IconTile.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { CATEGORY_STYLES } from '../../../constants/categories.js';
import { HEIGHTS, SPACING } from '../../../constants/layout.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { claimTask } from '../../../store/rewards/thunks.js';
import { ClaimButton } from '../coins/ClaimButton.js';
import { CoinAmount } from '../coins/CoinAmount.js';
import { useLocalizer } from '../useLocalizer.js';
import { TaskSheet } from './TaskSheet.js';

const KIND_STYLES = {
  invoice: { icon: 'scan-outline', tone: 'green' },
  referral: { icon: 'people-outline', tone: 'blue' },
  offer: { icon: 'pricetag-outline', tone: 'pink' },
  community: { icon: 'leaf-outline', tone: 'purple' },
};

function TaskLabels({ task: { kind, title, state, progress, target, rewardCoins } }) {
  const { t } = useTranslation('rewards');
  const { formatNumber } = useFormatters();
  const localize = useLocalizer();
  if (state !== 'open') {
    return (
      <View style={styles.labels}>
        <Text color={state === 'claimed' ? 'secondary' : 'text'}>{localize(title)}</Text>
        <Text variant="caption" color="secondary">
          {t(`tasks.states.${state}`)}
        </Text>
      </View>
    );
  }

  const progressText =
    kind === 'community'
      ? `${Math.floor((100 * progress) / target)}%`
      : `${formatNumber(progress)}/${formatNumber(target)}`;
  return (
    <View style={styles.labels}>
      <Row gap={SPACING.sm}>
        <Text style={styles.fill}>{localize(title)}</Text>
        <CoinAmount amount={rewardCoins} />
      </Row>
      <Row gap={SPACING.sm}>
        <View aria-hidden style={styles.fill}>
          <ProgressBar progress={progress / target} />
        </View>
        <Text variant="caption" color="secondary" align="right" style={styles.progress}>
          {progressText}
        </Text>
      </Row>
    </View>
  );
}

export function TaskRow({ task, titles }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, kind, category, state, rewardCoins } = task;

  return (
    <Row gap={0}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
        <IconTile {...(CATEGORY_STYLES[category] ?? KIND_STYLES[kind])} />
        <TaskLabels task={task} />
        {state === 'claimed' && <Icon name="checkmark-circle" size={22} color="outline" />}
      </Touchable>
      {state === 'done' && <ClaimButton coins={rewardCoins} claimThunk={claimTask(id)} style={styles.claimButton} />}
      {isSheetOpen && <TaskSheet task={task} titles={titles} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.rowWithSubtitle,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  progress: { minWidth: 56 },
  claimButton: { marginLeft: -SPACING.sm, marginRight: SPACING.md },
});
