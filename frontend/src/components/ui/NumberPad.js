import { themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Type } from './Type';

const DIGIT_ROWS = ['123', '456', '789'];

const useStyles = themedStyles(({ colors, phone }) => ({
  key: {
    flex: 1,
    minHeight: phone ? 50 : 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.infoLine,
    backgroundColor: colors.background,
  },
}));

/** Edits `value`, a string of at most `maxLength` digits, without the system's keyboard. The caller shows the value. */
export function NumberPad({ value, maxLength, disabled, onChange }) {
  const styles = useStyles();
  const digitKey = (digit) => (
    <Touchable
      key={digit}
      repeats
      aria-label={digit}
      disabled={disabled}
      style={styles.key}
      onPress={() => value.length < maxLength && onChange(value + digit)}
    >
      <Type variant="figure">{digit}</Type>
    </Touchable>
  );
  const eraseKey = (label, rest) => (
    <Touchable
      repeats
      aria-label={label}
      disabled={disabled || !value}
      style={styles.key}
      onPress={() => onChange(rest)}
    >
      <Type variant="strong" color="info">
        {label}
      </Type>
    </Touchable>
  );
  return (
    <Stack gap={0.6} role="group" aria-label="Number pad">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={0.6}>
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap={0.6}>
        {eraseKey('Clear', '')}
        {digitKey('0')}
        {eraseKey('Delete', value.slice(0, -1))}
      </Row>
    </Stack>
  );
}
