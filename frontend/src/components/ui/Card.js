import { layout, themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Row, Stack } from './Stack';
import { Type } from './Type';

export const useCardStyles = themedStyles(({ colors, scaled }) => ({
  card: {
    padding: scaled(14),
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 8px rgba(15, 23, 42, 0.05)',
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));

/** `aside` stands opposite the title: a note, or any element. */
export function Card({ title, aside, style, children, ...props }) {
  const styles = useCardStyles();
  return (
    <Stack gap={0.75} {...props} style={[styles.card, style]}>
      {title ? (
        <Row justify="space-between">
          <Type variant="heading" style={layout.shrink}>
            {title}
          </Type>
          {typeof aside === 'string' ? <Type color="muted">{aside}</Type> : aside}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}
