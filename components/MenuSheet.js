import { BottomSheet } from './BottomSheet.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';

/** A menu in a sheet. Each action is `{ label, onPress }` with optional `ListRow` props. */
export function MenuSheet({ actions, onClose, ...sheetProps }) {
  function runAction(onPress) {
    onClose();
    onPress();
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow key={label} title={label} hasChevron={false} onPress={() => runAction(onPress)} {...rowProps} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
