// No test compiles the patched Java and Objective-C, so nothing else would notice a patch that was not applied.
import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { ROOT, inRoot } from '../../scripts/lib/run.js';

test.each(['react-native-tcp-socket', 'react-native-zeroconf'])('the installed %s is patched', (library) => {
  const { version } = JSON.parse(readFileSync(inRoot('node_modules', library, 'package.json')));
  const patch = `${library}+${version}.patch`;
  expect(readdirSync(inRoot('patches'))).toContain(patch);
  const undoing = spawnSync('git', ['apply', '--reverse', '--check', `patches/${patch}`], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  expect(undoing).toMatchObject({ status: 0, stderr: '' });
});
