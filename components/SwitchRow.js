import { Switch } from 'react-native-paper';
import { useTheme } from '../contexts/ThemeContext.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      color={colors.accent}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
