// npm run -s simulate -- --seed S --lessons N
// Lesson k uses seed S + k, so `--seed X --lessons 1` repeats a failure.
import { parseArgs } from 'node:util';
import { simulateLesson } from './lesson.js';

const { values } = parseArgs({ strict: false, options: { seed: { type: 'string' }, lessons: { type: 'string' } } });
const [firstSeed, lessons] = [Number(values.seed ?? 1), Number(values.lessons ?? 100)];
if (!Number.isSafeInteger(firstSeed) || !Number.isSafeInteger(lessons) || lessons < 1) {
  console.error('Usage: npm run -s simulate -- --seed WHOLE_NUMBER --lessons COUNT');
  process.exit(2);
}

const total = { faults: 0, results: 0, lost: 0, doubled: 0, diverged: 0 };
const summary = ({ lost, doubled, diverged }) => `${lost} lost, ${doubled} doubled, ${diverged} diverged`;

for (let seed = firstSeed; seed < firstSeed + lessons; seed += 1) {
  const counts = await simulateLesson(seed).catch((error) => ({ diverged: 1, error }));
  for (const name of Object.keys(total)) total[name] += counts[name] ?? 0;
  if (counts.lost || counts.doubled || counts.diverged) {
    console.log(`Seed ${seed} failed: ${counts.error?.stack ?? summary(counts)}`);
    process.exitCode = 1;
  }
}
console.log(`${lessons} lessons, ${total.faults} faults, ${total.results} results, ${summary(total)}`);
