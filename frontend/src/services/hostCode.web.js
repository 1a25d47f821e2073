import { InputError } from '@scorer/core/inputError';
import { reportError } from './errorReports';

let loaded = null;

/** In a browser the host is a download of its own, which a guest never needs. */
export async function fetchHostCode() {
  try {
    return (loaded ??= await import('@scorer/core/sync/host/host'));
  } catch (error) {
    reportError(error, 'host code');
    throw new InputError(
      'Part of the app is not downloaded yet, and the server cannot be reached. Try again when it is back.',
    );
  }
}
