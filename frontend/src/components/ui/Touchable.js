import { Pressable } from 'react-native';
import { layout } from '../../styles/theme';
import { useTaps } from './taps/useTaps';

/**
 * Whatever can be tapped. It shows that it is pressed, or that it is disabled. A double tap presses it once and nothing
 * that appears beneath it. With `repeats`, every tap on it counts.
 */
export function Touchable({ style, disabled = false, repeats, onPress, ...props }) {
  const taps = useTaps({ onPress, repeats, disabled });
  return (
    <Pressable
      role="button"
      {...props}
      {...taps}
      disabled={disabled}
      style={({ pressed }) => [{ userSelect: 'none' }, style, pressed && layout.pressed, disabled && layout.disabled]}
    />
  );
}
