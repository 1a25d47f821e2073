import { useEffect, useState } from 'react';
import { reportError } from '../stores/device';

/**
 * What `load` resolves to: undefined until then, and null if it fails, which is reported under the label `where`.
 * It runs again whenever `load` changes.
 */
export function useLoaded(load, where) {
  const [value, setValue] = useState();
  useEffect(() => {
    let wanted = true;
    load()
      .catch((error) => {
        reportError(error, where);
        return null;
      })
      .then((loaded) => wanted && setValue(() => loaded));
    return () => void (wanted = false);
  }, [load, where]);
  return value;
}
