import { useState } from 'react';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Segments';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

const ROLES = {
  last: 'Last name',
  secondLast: 'Second last name',
  prefix: 'Surname prefix',
  first: 'First name',
  whole: 'Whole name',
  team: 'Team',
  pool: 'Pool',
};
const CHOOSABLE = ['last', 'first', 'whole', 'pool'];
const MOST_COLUMNS = 60;

/** One column has one role, and a whole name excludes its halves. */
function withRole(columns, role, index) {
  const rivals =
    {
      whole: ['last', 'secondLast', 'prefix', 'first', 'team'],
      last: ['whole', 'team', 'secondLast'],
      first: ['whole', 'team'],
    }[role] ?? [];
  const kept = Object.entries(columns).filter(
    ([other, at]) => other !== role && at !== index && (index === null || !rivals.includes(other)),
  );
  return Object.fromEntries(index === null ? kept : [...kept, [role, index]]);
}

/** Says which column was taken for what, and lets the teacher change it. `headers` may be missing. */
export function ColumnChooser({ rows, headers, columns, onChange }) {
  const [editing, setEditing] = useState(false);
  const width = Math.min(MOST_COLUMNS, Math.max(...rows.map(({ cells }) => cells.length)));
  const nameOf = (index) => headers?.[index] || `Column ${index + 1}`;
  const options = [
    ...Array.from({ length: width }, (_, value) => ({ value, label: nameOf(value) })),
    { value: null, label: 'None' },
  ];

  if (editing) {
    return CHOOSABLE.map((role) => (
      <Stack key={role} gap={0.3}>
        <Type variant="tag">{ROLES[role]}</Type>
        <Segments
          label={ROLES[role]}
          options={options}
          value={columns[role] ?? null}
          onChange={(index) => onChange(withRole(columns, role, index))}
        />
      </Stack>
    ));
  }
  return (
    <Row wrap>
      <Type color="muted" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
        {Object.entries(columns)
          .map(([role, index]) => `${ROLES[role]} from “${nameOf(index)}”`)
          .join(' · ')}
      </Type>
      <Button label="Change columns" onPress={() => setEditing(true)} />
    </Row>
  );
}
