import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { rankTasks } from '../../../domain/rewards/tasks.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { getTasks } from '../../../store/rewards/api.js';
import { TaskGroup } from './TaskGroup.js';

const FEATURED_TASK_COUNT = 3;

export function FeaturedTasks() {
  const { t } = useTranslation('rewards');
  return (
    <QueryContent query={useCachedQuery(getTasks)} skeleton={<Skeleton rowCount={FEATURED_TASK_COUNT} />}>
      {({ tasks, titles }) => (
        <TaskGroup
          title={t('tasks.title')}
          action={{ label: t('tasks.all'), onPress: () => router.navigate('/tasks') }}
          tasks={rankTasks(tasks).slice(0, FEATURED_TASK_COUNT)}
          titles={titles}
        />
      )}
    </QueryContent>
  );
}
