// The lint rules that hold the app's layers. A pattern that matched nothing would pass every file.
import { ESLint } from 'eslint';
import { ROOT, inRoot } from '../scripts/lib/run.js';

const eslint = new ESLint({ cwd: ROOT });

async function brokenRules(folder, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: inRoot('frontend/src', folder, 'sample.js') });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['screens', "import '../services/platform';"],
  ['components/ui', "import '../../services/platform';"],
  ['hooks', "import('../services/platform');"],
  ['screens', "export { currentTablet } from '../stores/session.store';"],
  ['stores', "import '../navigation/moves';"],
  ['services', "import '../stores/running';"],
  ['services', "require('../components/setup/hallDrawings');"],
  ['services', 'fetch().catch(() => null);'],
  ['stores', 'try { fetch(); } catch { fetch(); }'],
])('%s may not hold: %s', async (folder, code) => {
  expect(await brokenRules(folder, code)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

test.each([
  ['screens', "import '../stores/match.actions';"],
  ['stores', "import('../services/classListReader');"],
])('%s may hold: %s', async (folder, code) => {
  expect(await brokenRules(folder, code)).toEqual([]);
});
