// Reads a class list as the app's import does.
import { InputError } from '@scorer/core/inputError';
import { previewClassList } from '@scorer/core/roster/classList';
import { classListText } from '@scorer/core/roster/fileText';
import { findTable } from '@scorer/core/roster/table';
import { printJsonForFile } from './lib/cli.js';

await printJsonForFile('node scripts/read-roster.js FILE', (bytes) => {
  const { players, skipped, refusal } = previewClassList(findTable(classListText(bytes)));
  if (refusal) throw new InputError(refusal);
  return { players: players.map(({ lastName, firstName, pool }) => [lastName, firstName, pool]), skipped };
});
