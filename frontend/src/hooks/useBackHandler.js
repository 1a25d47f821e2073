import { useEffect, useRef } from 'react';
import { onBack } from '../stores/back';

/**
 * While there is a `handler`, Android's or the browser's Back calls it instead of going back a screen. The newest one
 * is asked first. It may return false to pass the press on.
 */
export function useBackHandler(handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  const listening = Boolean(handler);
  useEffect(() => (listening ? onBack(() => latest.current() !== false) : undefined), [listening]);
}
