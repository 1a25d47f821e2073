import { inRange } from '@scorer/core/rules/options';

/** Reads a typed number, with a decimal point or comma. Returns `{value}` or `{error}`. */
export function readNumber(text, { min, max, decimals = 0 }) {
  const typed = text.trim().replace(',', '.');
  const value = /^(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : NaN;
  // "1,000" must not be taken for 1.
  const tooPrecise = (typed.split('.')[1] ?? '').length > Math.max(decimals, 2);
  if (!tooPrecise && inRange(value, { min, max, decimals })) return { value };
  const range = `from ${min} to ${max}`;
  return {
    error: decimals ? `Enter a number ${range}, with at most ${decimals} decimals` : `Enter a whole number ${range}`,
  };
}
