import { InputError } from '@scorer/core/inputError';
import { reportCrash } from '../services/crashReports';

export const STORAGE_FAILED = 'This tablet’s storage is full or failing. Delete an old session, then try again.';

/** Runs `work` and resolves to `{value}`, or to `{problem}`: an InputError's own message, or else `fallback`. */
export async function attempt(work, fallback) {
  try {
    return { value: await work() };
  } catch (error) {
    if (error instanceof InputError) return { problem: error.message };
    reportCrash(error);
    return { problem: fallback };
  }
}
