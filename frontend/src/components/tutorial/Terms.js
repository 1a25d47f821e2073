import { useCardStyles } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

/** A card for each `{label, line}`. */
export function Terms({ terms, width }) {
  const { card } = useCardStyles();
  return (
    <Stack gap={0.6} style={{ width }}>
      {terms.map(({ label, line }) => (
        <Stack key={label} gap={0.15} style={card}>
          <Type variant="strong" color="info">
            {label}
          </Type>
          <Type>{line}</Type>
        </Stack>
      ))}
    </Stack>
  );
}
