import { BottomSheet } from './BottomSheet.js';
import { Icon } from './Icon.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';

/** A picker in a sheet. Each option is `{ value, label }` with optional `ListRow` props. */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  function selectOption(optionValue) {
    onClose();
    onSelect(optionValue);
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            role="radio"
            aria-checked={optionValue === value}
            title={label}
            hasChevron={false}
            trailing={optionValue === value && <Icon name="checkmark" color="accentText" />}
            onPress={() => selectOption(optionValue)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
