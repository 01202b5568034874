import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../theme';

/** A decorative icon: the control or text beside it carries the label. `color` is a theme colour's name. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
