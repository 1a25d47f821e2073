import { InputError } from '@scorer/core/inputError';
import { reportError } from '../services/errorReports';
import { refused } from './outcome';

export const STORAGE_FAILED = 'This tablet’s storage is full or failing. Delete an old session, then try again.';
export const UNEXPECTED = 'Something went wrong. Try again.';

/** The outcome of an action that threw. An InputError speaks for itself. Any other is reported, and reads `message`. */
export function outcomeOfError(error, where, message = UNEXPECTED) {
  if (error instanceof InputError) return refused(error.message, 'badInput');
  reportError(error, where);
  return refused(message, 'failed');
}

/** Resolves to the outcome that `work` returns, or to a refusal if it throws. */
export async function attempt(where, message, work) {
  try {
    return await work();
  } catch (error) {
    return outcomeOfError(error, where, message);
  }
}
