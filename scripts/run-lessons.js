// Plays each lesson of a JSON file through the real host, and prints the refused steps and the standings.
import { InputError } from '@scorer/core/inputError';
import { parseJson } from '@scorer/core/json';
import { playLesson } from '@scorer/core/tests/support/playLesson';
import { printJsonForFile } from './lib/cli.js';

await printJsonForFile('node scripts/run-lessons.js FILE', (bytes) => {
  const lessons = parseJson(new TextDecoder().decode(bytes));
  if (!Array.isArray(lessons)) throw new InputError('The file must hold a JSON array of lessons.');
  return lessons.map(playLesson);
});
