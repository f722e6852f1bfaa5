import { ListGroup } from '../../../components/ListGroup.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { TaskRow } from './TaskRow.js';

/** A section of tasks, or nothing when there are none. Other props go to its header. */
export function TaskGroup({ tasks, titles, ...headerProps }) {
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <ListGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} titles={titles} />
        ))}
      </ListGroup>
    </>
  );
}
