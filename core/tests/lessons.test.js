import { execFileSync } from 'node:child_process';
import { fixtureJson, fixturePath } from './support/fixtures.js';

describe.each(['lessons/lessons-named.json', 'lessons/lessons-generated.json', 'lessons/lessons-units.json'])(
  '%s',
  (file) => {
    const printed = JSON.parse(execFileSync(process.execPath, ['scripts/run-lessons.js', fixturePath(file)]));

    test.each(fixtureJson(file).map((lesson, index) => [lesson.name, lesson.expect, index]))(
      '%s',
      (_, right, index) => {
        expect(printed[index]).toEqual(right);
      },
    );
  },
);
