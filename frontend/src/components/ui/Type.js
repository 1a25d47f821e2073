import { Text } from 'react-native';
import { themedStyles, useTheme } from '../../styles/theme';

const useStyles = themedStyles(({ scaled }) => {
  const font = (size, fontWeight, more) => ({
    fontSize: scaled(size),
    lineHeight: scaled(size * 1.3),
    fontWeight,
    ...more,
  });
  return {
    title: font(24, '800'),
    heading: font(18, '700'),
    strong: font(16, '700'),
    body: font(16, '400'),
    small: font(14, '400'),
    tag: font(13, '700'),
    label: font(12, '700', { letterSpacing: 1, textTransform: 'uppercase' }),
    figure: font(24, '800', { fontVariant: ['tabular-nums'] }),
    centre: { textAlign: 'center' },
  };
});

const HEADING_LEVELS = { title: 1, heading: 2 };

/** All text. `color` names a token. */
export function Type({ variant = 'body', color = 'text', centre, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const level = HEADING_LEVELS[variant];
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[styles[variant], { color: colors[color] }, centre && styles.centre, style]}
    />
  );
}
