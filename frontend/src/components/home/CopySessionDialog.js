import { LIMITS } from '@scorer/core/limits';
import { useState } from 'react';
import { copySession } from '../../stores/library.store';
import { NameDialog } from '../ui/NameDialog';
import { Segments } from '../ui/Segments';
import { Type } from '../ui/Type';

const CONTENTS = [
  { value: true, label: 'With the class' },
  { value: false, label: 'Without the class' },
];

export function CopySessionDialog({ place, name, onClose }) {
  const [withClass, setWithClass] = useState(true);
  const suggested = `${name} (copy)`;
  return (
    <NameDialog
      title={`Copy ${name}`}
      saveLabel="Copy session"
      name={suggested.length > LIMITS.nameLength ? name : suggested}
      onSave={(text) => copySession(place, { name: text, withClass })}
      onClose={onClose}
    >
      <Segments label="Class" options={CONTENTS} value={withClass} onChange={setWithClass} />
      <Type color="muted">
        The copy has the same {withClass ? 'players, pools, courts' : 'courts'} and options, and no results.
      </Type>
    </NameDialog>
  );
}
