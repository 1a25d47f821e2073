import { View } from 'react-native';
import { layout, themedStyles } from '../../styles/theme';
import { TARGET } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Type } from './Type';

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  box: { width: 24, height: 24, borderRadius: 6, borderWidth: 2, borderColor: colors.outline },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  tick: {
    width: 7,
    height: 13,
    marginTop: -3,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.onSolid,
    transform: [{ rotate: '45deg' }],
  },
}));

/** A row that is ticked by a tap anywhere on it. It shows its `label`, or its children. */
export function Checkbox({ label, checked, onChange, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, layout.centred, checked && styles.checked]}>
        {checked && <View style={styles.tick} />}
      </View>
      {children ?? <Type style={layout.grow}>{label}</Type>}
    </Touchable>
  );
}
