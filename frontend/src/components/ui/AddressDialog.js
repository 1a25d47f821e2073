import { parseOrigin } from '@scorer/core/sync/origins';
import { useState } from 'react';
import { refused } from '../../stores/outcome';
import { Dialog } from './Dialog';
import { Field } from './Field';

/** Asks for a server's address. `onUse(origin)` is an action. */
export function AddressDialog({ title, message, onUse, onClose }) {
  const [text, setText] = useState('');
  const run = () =>
    parseOrigin(text) ? onUse(parseOrigin(text)) : refused('Enter an address such as 192.168.1.20:3000');
  return (
    <Dialog title={title} message={message} confirm={{ label: 'Use this server', run }} onClose={onClose}>
      {(submit) => (
        <Field
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}
