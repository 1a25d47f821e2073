import { nextCourt } from '@scorer/core/session/courtPlan';
import { uuid } from '../services/environment';

const NAMES = `Ada Abbott, Ben Baird, Cleo Castro, Dev Dunn, Eve Egan, Finn Farah, Gia Grant, Hugo Haddad, Iris Ito,
  Jon Jones, Kira Khan, Leo Lund, Mia Marsh, Noah Novak, Omar Osei, Pia Patel, Ravi Quinn, Sara Rossi, Tom Singh,
  Uma Torres, Vic Usman, Wen Vega, Yara Wolf, Zed Young`.split(/,\s+/);

/** The commands that fill a new session with 24 made-up pupils and two rows of three courts. */
export function sampleClassCommands() {
  const players = NAMES.map((name) => {
    const [firstName, lastName] = name.split(' ');
    return { id: uuid(), firstName, lastName, poolId: null, removed: false };
  });
  const courts = [0, 1, 2, 3, 4, 5].map((index) => {
    return { ...nextCourt(uuid(), []), number: index + 1, x: (index % 3) * 3, y: Math.floor(index / 3) * 2 };
  });
  return [
    { type: 'rosterChanged', payload: { players } },
    { type: 'courtsChanged', payload: { courts } },
  ];
}
