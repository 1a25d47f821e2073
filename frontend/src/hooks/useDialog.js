import { useState } from 'react';

/** One dialog at a time. `open(Component, props)` shows it with an `onClose`, wherever `dialog` is rendered. */
export function useDialog() {
  const [shown, setShown] = useState(null);
  const dialog = shown && (
    <shown.Component {...shown.props} onClose={() => setShown((now) => (now === shown ? null : now))} />
  );
  const [open] = useState(() => (Component, props) => setShown({ Component, props }));
  return [dialog, open];
}
