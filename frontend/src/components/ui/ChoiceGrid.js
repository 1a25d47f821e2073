import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Type } from './Type';

const useStyles = themedStyles(({ colors, phone, wide }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: phone ? '50%' : wide ? '25%' : '33.33%', padding: 4 },
  half: { width: '50%' },
  choice: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.infoLine,
    backgroundColor: colors.surface,
  },
  unavailable: { borderColor: colors.outline, backgroundColor: colors.border },
}));

/** Large choices in a grid. Each is `{id, title, detail, disabled, testID}`. */
export function ChoiceGrid({ choices, inDialog, onChoose }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {choices.map(({ id, title, detail, disabled, testID }) => (
        <View key={String(id)} style={[styles.cell, inDialog && styles.half]}>
          <Touchable
            testID={testID}
            disabled={disabled}
            onPress={() => onChoose(id)}
            style={[styles.choice, disabled && styles.unavailable]}
          >
            <Type variant="strong" numberOfLines={2}>
              {title}
            </Type>
            {detail ? (
              <Type variant="small" color={disabled ? 'text' : 'muted'}>
                {detail}
              </Type>
            ) : null}
          </Touchable>
        </View>
      ))}
    </View>
  );
}
