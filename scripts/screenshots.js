// npm run screenshots: retakes the pictures in docs/images from the real app.
import { openGym } from '../e2e/support/gym.js';
import { takeTour } from '../e2e/support/tour.js';
import { inRoot } from './lib/run.js';

const WANTED = ['board', 'scoring', 'import', 'courts'];

const gym = await openGym();
await takeTour(gym, { viewport: { width: 1180, height: 820 } }, async (name, page) => {
  if (!WANTED.includes(name)) return;
  await page.waitForTimeout(500);
  await page.screenshot({ path: inRoot('docs/images', `${name}.png`) });
}).finally(gym.close);
