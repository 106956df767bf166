/** The system's switch, as a picture of a Toggle's state. */
import { Switch } from 'react-native';
import { useTheme } from './theme';

export function SwitchMark({ on }) {
  const { colors } = useTheme();
  return <Switch value={on} trackColor={{ true: colors.primary, false: colors.inputBorder }} />;
}
