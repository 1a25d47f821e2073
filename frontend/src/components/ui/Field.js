import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { layout, themedStyles, useTheme } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { Stack } from './Stack';
import { Type } from './Type';

const useStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    // Below 16, Safari zooms in on a field.
    fontSize: 17,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  wrong: { borderColor: colors.danger, borderWidth: 2 },
}));

/**
 * Holds what was typed for one commit. In an Overlay the new value comes that much later, and React Native would put the
 * old one back meanwhile, which moves the cursor and breaks a composed letter.
 */
function useTypedText(value, onChangeText) {
  const [typed, setTyped] = useState(null);
  useEffect(() => setTyped(null), [typed]);
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText(text);
    },
  };
}

export function Field({ label, hint, error, disabled, style, inputStyle, value, onChangeText, ...props }) {
  const text = useTypedText(value, onChangeText);
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap={0.35} style={style}>
      <Type variant="tag">{label}</Type>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-disabled={disabled}
        readOnly={disabled}
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.muted}
        {...props}
        {...text}
        style={[styles.input, error && styles.wrong, disabled && layout.disabled, inputStyle]}
      />
      {error || hint ? (
        <Type variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Type>
      ) : null}
    </Stack>
  );
}
