import { readFileSync } from 'node:fs';
import { InputError } from '@scorer/core/inputError';

function readArgument(usage) {
  const [file] = process.argv.slice(2);
  if (!file) throw new InputError(`Usage: ${usage}`);
  try {
    return readFileSync(file);
  } catch (error) {
    throw new InputError(`Cannot read the file: ${error.message}`);
  }
}

/** Prints `convert(bytes of the file argument)` as JSON. Bad input goes to standard error, with exit code 1. */
export async function printJsonForFile(usage, convert) {
  try {
    console.log(JSON.stringify(await convert(readArgument(usage))));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
