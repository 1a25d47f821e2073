import { useState } from 'react';
import { readPastedList } from '../../stores/roster.actions';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

/** `draft` is a ref that keeps the text when this closes. `onRead` gets the list's table. */
export function PasteListDialog({ draft, onRead, onClose }) {
  const [text, setText] = useState(draft.current);
  function change(typed) {
    draft.current = typed;
    setText(typed);
  }
  const confirm = {
    label: 'Check the list',
    run: () => readPastedList(text),
    onAccepted: ({ value }) => onRead(value),
  };
  return (
    <Dialog roomy title="Paste a list" confirm={confirm} onClose={onClose}>
      <Field
        label="Names"
        hint="One player to a line, typed or copied from a spreadsheet, a document or an e-mail."
        multiline
        autoFocus
        autoCapitalize="words"
        inputStyle={{ height: 200, paddingVertical: 10, textAlignVertical: 'top' }}
        value={text}
        onChangeText={change}
      />
    </Dialog>
  );
}
