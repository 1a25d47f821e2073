import { useState } from 'react';
import { View } from 'react-native';
import { PIN_LENGTH } from '../../stores/lock.actions';
import { themedStyles } from '../../styles/theme';
import { NumberPad } from '../ui/NumberPad';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors }) => ({
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: colors.muted },
  filled: { backgroundColor: colors.text, borderColor: colors.text },
}));

/** Takes a PIN without showing it, calls `onEntered(pin)` and starts afresh. A `problem` stands in for the prompt. */
export function PinEntry({ prompt, problem, disabled, onEntered }) {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const shownProblem = !digits && problem;

  function onChange(typed) {
    const isWhole = typed.length === PIN_LENGTH;
    setDigits(isWhole ? '' : typed);
    if (isWhole) onEntered(typed);
  }

  return (
    <Stack>
      <Type variant="strong" centre color={shownProblem ? 'danger' : 'text'} aria-live="polite">
        {shownProblem || prompt}
      </Type>
      <Row justify="center" accessible role="img" aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </Row>
      <NumberPad value={digits} maxLength={PIN_LENGTH} disabled={disabled} onChange={onChange} />
    </Stack>
  );
}
