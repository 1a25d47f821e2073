import { LIMITS } from '@scorer/core/limits';
import { tidyText } from '@scorer/core/rules/names';
import { useState } from 'react';
import { refused } from '../../stores/outcome';
import { Dialog } from './Dialog';
import { Field } from './Field';

/** Asks for one name. `onSave(name)` is an action. Children stand below the field. */
export function NameDialog({ title, name, saveLabel = 'Rename', onSave, onClose, children }) {
  const [text, setText] = useState(name);
  const run = () => (tidyText(text) ? onSave(tidyText(text)) : refused('Enter a name'));
  return (
    <Dialog title={title} confirm={{ label: saveLabel, run }} onClose={onClose}>
      {(submit) => (
        <>
          <Field
            label="Name"
            autoFocus
            maxLength={LIMITS.nameLength}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
          />
          {children}
        </>
      )}
    </Dialog>
  );
}
