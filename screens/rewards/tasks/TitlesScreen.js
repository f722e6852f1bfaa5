import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Spinner } from '../../../components/Spinner.js';
import { getTasks } from '../../../store/rewards/api.js';
import { applyTitle } from '../../../store/rewards/thunks.js';
import { selectUser } from '../../../store/session/slice.js';
import { RewardsPage } from '../RewardsPage.js';
import { useLocalizer } from '../useLocalizer.js';
import { useServerAction } from '../useServerAction.js';
import { TaskSheet } from './TaskSheet.js';

function TitleOption({ titleId, ...rowProps }) {
  const { runAction, isRunning, isOffline } = useServerAction();
  const isSelected = useSelector(selectUser).selectedTitle === titleId;
  const indicator = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'accentText' : 'outline'}
    />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-busy={isRunning}
      hasChevron={false}
      isDisabled={isOffline}
      trailing={isRunning ? <Spinner /> : indicator}
      onPress={() => runAction(applyTitle(titleId))}
      {...rowProps}
    />
  );
}

/** A title that is not earned yet. It opens the `task` that awards it, if the member has one. */
function LockedTitleRow({ name, task, titles }) {
  const localize = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        tone="neutral"
        title={localize(name)}
        subtitle={task && localize(task.title)}
        onPress={task && (() => setIsSheetOpen(true))}
      />
      {isSheetOpen && task && <TaskSheet task={task} titles={titles} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function TitleList({ titles, tasks }) {
  const { t } = useTranslation('rewards');
  const localize = useLocalizer();
  const user = useSelector(selectUser);
  const [earnedTitles, lockedTitles] = partition(titles, ({ id }) => user.titles.includes(id));

  return (
    <>
      <SectionHeader title={t('titles.choose')} value={`${earnedTitles.length} / ${titles.length}`} />
      <ListGroup>
        {earnedTitles.map(({ id, name }) => (
          <TitleOption key={id} titleId={id} title={localize(name)} icon="ribbon-outline" tone="purple" />
        ))}
        <TitleOption titleId={null} title={t('titles.none')} icon="eye-off-outline" tone="neutral" />
      </ListGroup>
      {lockedTitles.length > 0 && <SectionHeader title={t('titles.locked')} />}
      <ListGroup>
        {lockedTitles.map(({ id, name }) => (
          <LockedTitleRow
            key={id}
            name={name}
            task={tasks.find(({ rewardTitle }) => rewardTitle === id)}
            titles={titles}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function TitlesScreen() {
  const { t } = useTranslation('rewards');
  return (
    <RewardsPage title={t('links.titles.title')} endpoint={getTasks}>
      {(response) => <TitleList {...response} />}
    </RewardsPage>
  );
}
