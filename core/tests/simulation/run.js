// npm run -s simulate -- --seed S --lessons N [--break NAME]
// Lesson k uses seed S + k, so `--seed X --lessons 1` repeats a failure. With `--break`, one of breaks.js is injected
// into the product, and the run stops at the first lesson that notices.
import { register } from 'node:module';
import { parseArgs } from 'node:util';
import { BREAKS } from './breaks.js';

const text = (fallback) => ({ type: 'string', default: fallback });
const { values } = parseArgs({ strict: false, options: { seed: text('1'), lessons: text('100'), break: text('') } });
const [firstSeed, lessons] = [Number(values.seed), Number(values.lessons)];
if (
  !Number.isSafeInteger(firstSeed) ||
  !Number.isSafeInteger(lessons) ||
  lessons < 1 ||
  (values.break && !BREAKS[values.break])
) {
  console.error('Usage: npm run -s simulate -- --seed WHOLE_NUMBER --lessons COUNT [--break NAME]');
  process.exit(2);
}
if (values.break) register('./breakLoader.js', import.meta.url, { data: values.break });
const { simulateLesson } = await import('./lesson.js');

const total = { faults: 0, results: 0, counted: 0, lost: 0, doubled: 0, diverged: 0, broken: 0 };
const summary = ({ lost, doubled, diverged }) => `${lost} lost, ${doubled} doubled, ${diverged} diverged`;
let slowestMs = 0;

for (let seed = firstSeed; seed < firstSeed + lessons; seed += 1) {
  const counts = await simulateLesson(seed).catch((error) => ({ broken: 1, error }));
  for (const name of Object.keys(total)) total[name] += counts[name] ?? 0;
  slowestMs = Math.max(slowestMs, counts.settledMs ?? 0);
  if (counts.lost || counts.doubled || counts.diverged || counts.broken) {
    console.log(`Seed ${seed} failed: ${counts.error?.stack ?? summary(counts)}`);
    process.exitCode = 1;
    if (values.break) process.exit();
  }
}
const { faults, results, counted, broken } = total;
console.log(`${lessons} lessons, ${faults} faults, ${results} results, ${summary(total)}, ${broken} broke a rule`);
console.log(
  `${counted} results were counted on arrival. The slowest class agreed ${slowestMs / 1000} s after its last fault.`,
);
