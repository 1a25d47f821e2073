import { useState } from 'react';

/** `[size, onLayout]`. A screen that is hidden reports no size, and keeps the one that it had. */
export function useSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    if (width > 0)
      setSize((before) => (before?.width === width && before.height === height ? before : { width, height }));
  }
  return [size, onLayout];
}
