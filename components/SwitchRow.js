import { Switch } from 'react-native-paper';
import { useTheme } from '../contexts/ThemeContext.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessible
      aria-label={rowProps.title}
      aria-checked={isOn}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      color={colors.accent}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
