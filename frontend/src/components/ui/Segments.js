import { layout, themedStyles } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { Type } from './Type';

const useStyles = themedStyles(({ colors }) => ({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

/** One of a few `options`, each `{value, label}`. With `tabs` it switches a view, and otherwise it sets a value. */
export function Segments({ label, options, value, onChange, tabs, disabled }) {
  const styles = useStyles();
  return (
    <Row wrap gap={0.5} role={tabs ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, layout.centred, chosen && styles.chosen]}
          >
            <Type variant="strong" color={chosen ? 'onSolid' : 'muted'} numberOfLines={1}>
              {option.label}
            </Type>
          </Touchable>
        );
      })}
    </Row>
  );
}
