import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { getTasks } from '../../../store/rewards/api.js';
import { CoinBalance } from '../coins/CoinBalance.js';
import { RewardsPage } from '../RewardsPage.js';
import { TaskGroup } from './TaskGroup.js';

const SECTIONS = ['done', 'recommended', 'open', 'claimed'];

function getSection({ state, recentInvoiceCount }) {
  return state === 'open' && recentInvoiceCount > 0 ? 'recommended' : state;
}

function TaskSections({ tasks, titles }) {
  const { t } = useTranslation('rewards');
  if (tasks.length === 0) return <EmptyState title={t('tasks.emptyTitle')} message={t('tasks.emptyMessage')} />;

  const tasksBySection = groupBy(tasks, getSection);
  return SECTIONS.map((section) => (
    <TaskGroup
      key={section}
      title={t(`tasks.sections.${section}`)}
      tasks={tasksBySection[section] ?? []}
      titles={titles}
    />
  ));
}

export function TasksScreen() {
  const { t } = useTranslation('rewards');
  return (
    <RewardsPage title={t('tasks.title')} actions={<CoinBalance isCompact />} endpoint={getTasks}>
      {(response) => <TaskSections {...response} />}
    </RewardsPage>
  );
}
