import { layout, themedStyles } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Type } from './Type';

const INK = { primary: 'onSolid', secondary: 'info', danger: 'danger', plain: 'muted', onNavy: 'onNavy' };

const useStyles = themedStyles(({ colors, scaled }) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    gap: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  labelled: { paddingHorizontal: scaled(14) },
  large: { minHeight: 64 },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.infoLine },
  danger: { backgroundColor: colors.dangerSoft, borderColor: colors.dangerLine },
  onNavy: { backgroundColor: colors.navyTile, borderColor: colors.navyBorder },
}));

/** With `iconOnly`, the label is for screen readers alone. */
export function Button({ label, kind = 'secondary', icon, iconOnly, large, grow, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        layout.centred,
        styles[kind],
        !iconOnly && styles.labelled,
        large && styles.large,
        grow && styles.grow,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={INK[kind]} />}
      {!iconOnly && (
        <Type variant="strong" color={INK[kind]} centre style={layout.shrink}>
          {label}
        </Type>
      )}
    </Touchable>
  );
}
