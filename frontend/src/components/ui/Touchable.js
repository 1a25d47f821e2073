import { Pressable } from 'react-native';
import { layout } from '../../styles/theme';

/** Whatever can be tapped. It shows that it is pressed, or that it is disabled. */
export function Touchable({ style, disabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [{ userSelect: 'none' }, style, pressed && layout.pressed, disabled && layout.disabled]}
    />
  );
}
