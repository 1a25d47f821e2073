import { View } from 'react-native';
import { layout, useTheme } from '../../styles/theme';

/** Children in a column, one gap apart. `gap` is a multiple of the theme's. */
export function Stack({ gap = 1, grow, style, ...props }) {
  const theme = useTheme();
  return <View {...props} style={[{ gap: theme.gap * gap }, grow && layout.grow, style]} />;
}

/** Children in a row, centred vertically. */
export function Row({ wrap, justify, align = 'center', style, ...props }) {
  const row = { flexDirection: 'row', alignItems: align, flexWrap: wrap ? 'wrap' : 'nowrap', justifyContent: justify };
  return <Stack {...props} style={[row, style]} />;
}
