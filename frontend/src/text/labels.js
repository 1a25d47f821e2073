import { fullName } from '@scorer/core/rules/names';
import { GENERAL_POOL, poolLabel } from '@scorer/core/rules/pools';
import { TEACHER, deviceOf, playersOf } from '@scorer/core/session/state';
import { scoreLine } from './format';

export const MODE_TEXT = {
  atp: { label: 'ATP', line: 'Points follow the ranking gap: beating a better player earns more.' },
  allPoints: { label: 'All-points', line: 'As ATP, and a wider score gap multiplies the points.' },
  style: { label: 'Style', line: 'Points follow the manner: a large win earns more, and a narrow loss costs less.' },
  bonusRace: { label: 'Bonus race', line: 'As ATP, plus a bonus for reaching the score that you promised.' },
};

export const FORMAT_TEXT = {
  normal: { label: 'Normal', line: 'Every match counts for both players. A cap is optional.' },
  challenger: { label: 'Challenger', line: 'Each player has a set number of challenges, and nobody can refuse one.' },
};

export const STATUS_TEXT = { setup: 'Not started', live: 'Live', paused: 'Paused', closed: 'Closed' };

/** `{value, label}` for each entry of one of the tables above. */
export const optionsOf = (table) => Object.entries(table).map(([value, { label }]) => ({ value, label }));

export function formatLabel({ format, matchCap }) {
  const { label } = FORMAT_TEXT[format];
  return matchCap === null ? label : `${label} · ${matchCap} each`;
}

export const poolLabelOf = (pools, poolId) => poolLabel(pools.find(({ id }) => id === poolId) ?? GENERAL_POOL);

export const tabletName = (state, id) =>
  id === TEACHER ? "Teacher's tablet" : (deviceOf(state, id)?.name ?? 'Another tablet');

export const courtLabel = (number) => (number === null ? 'A removed court' : `Court ${number}`);

/** "Ada Abbott 21–10 Ben Baird". */
export function matchLine(state, match, unknownPlayers = match.unknownPlayers) {
  const [a, b] = playersOf(state, match, unknownPlayers);
  return `${fullName(a)} ${scoreLine(match)} ${fullName(b)}`;
}

/** The few characters by which the teacher tells waiting tablets apart. The tablet shows the same. */
export const requestTag = (deviceId) => deviceId.slice(0, 4).toUpperCase();
