import { useEffect, useState } from 'react';

const SHOWN_MS = 8000;

/** An event for a few seconds after it changes, and then null. One from before the first drawing is never shown. */
export function useBriefly(event) {
  const [expired, setExpired] = useState(event);
  useEffect(() => {
    if (!event) return;
    const timer = setTimeout(() => setExpired(event), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [event]);
  return event === expired ? null : event;
}
