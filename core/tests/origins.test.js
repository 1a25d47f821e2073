import { parseOrigin } from '../sync/origins.js';

test.each([
  [' 192.168.1.20 ', 'http://192.168.1.20:3000'],
  ['Gym-PC.local:3001', 'http://gym-pc.local:3001'],
  ['http://192.168.1.20:3000/join/K7MP4X', 'http://192.168.1.20:3000'],
  ['https://scores.school.example', 'https://scores.school.example'],
  ['192.168.1.20:99999', null],
  ['two words', null],
  ['', null],
])('the typed address %j is %s', (typed, origin) => {
  expect(parseOrigin(typed)).toBe(origin);
});
