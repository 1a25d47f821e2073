import { useEffect, useState } from 'react';

/** What `load` resolves to: undefined until then, and null if it fails. It runs again whenever `load` changes. */
export function useLoaded(load) {
  const [value, setValue] = useState();
  useEffect(() => {
    let wanted = true;
    load()
      .catch(() => null)
      .then((loaded) => wanted && setValue(() => loaded));
    return () => void (wanted = false);
  }, [load]);
  return value;
}
