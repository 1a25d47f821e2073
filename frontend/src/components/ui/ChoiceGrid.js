import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Type } from './Type';

/** Empty cells after the last choice keep a short last row in its columns, at any width and with no measuring. */
const FILLERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const useStyles = themedStyles(({ colors, phone }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { flexBasis: phone ? 148 : 196, flexGrow: 1, minWidth: 0, padding: 4 },
  filler: { paddingVertical: 0 },
  half: { flexBasis: '50%', flexGrow: 0 },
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
  marked: { borderColor: colors.warning, backgroundColor: colors.warningSoft },
}));

const Choice = memo(function Choice({ id, title, detail, note, disabled, isMarked, testID, onChoose }) {
  const styles = useStyles();
  const isTinted = disabled || isMarked;
  return (
    <Touchable
      testID={testID}
      disabled={disabled}
      onPress={() => onChoose(id)}
      style={[styles.choice, disabled && styles.unavailable, isMarked && styles.marked]}
    >
      <Type variant="strong">{title}</Type>
      {detail ? (
        <Type variant="small" color={isTinted ? 'text' : 'muted'} numberOfLines={note ? 1 : undefined}>
          {detail}
        </Type>
      ) : null}
      {note ? (
        <Type variant="small" color={isTinted ? 'text' : 'info'} numberOfLines={1}>
          {note}
        </Type>
      ) : null}
    </Touchable>
  );
});

/** Large choices in as many columns as fit. Each is `{id, title, detail, note, disabled, isMarked, testID}`. */
export function ChoiceGrid({ choices, inDialog, onChoose }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {choices.map((choice) => (
        <View key={String(choice.id)} style={[styles.cell, inDialog && styles.half]}>
          <Choice {...choice} onChoose={onChoose} />
        </View>
      ))}
      {!inDialog && FILLERS.map((key) => <View key={`filler-${key}`} style={[styles.cell, styles.filler]} />)}
    </View>
  );
}
