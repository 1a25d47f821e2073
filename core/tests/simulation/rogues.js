// Tablets that misbehave. Whatever they try leaves a mark that no honest tablet's doing could, and the host is watched
// for those marks.
import assert from 'node:assert/strict';
import { connectRogue, madeUpSubmission } from '../support/rogue.js';

const MARK = 777;
const ODD_OPTIONS = { mode: 'atp', format: 'normal', winningScore: 21, basePoints: MARK, gapFactor: 1, bonusValue: 5 };

const MISDEEDS = [
  (rogue) => rogue.command('settingsChanged', { bonusValue: MARK }),
  (rogue, { match }) => match && rogue.command('scoreChanged', { matchId: match.id, scoreA: MARK, scoreB: 0 }),
  (rogue, { match }) => match && rogue.command('scoreChanged', { matchId: match.id, scoreA: 0, scoreB: MARK }),
  (rogue, { match, name }) =>
    match &&
    rogue.command(
      'matchSubmitted',
      madeUpSubmission(name, { ...match, id: name, scoreA: MARK, options: ODD_OPTIONS }),
      0,
    ),
  (rogue) => rogue.send({ type: 'catchUp', round: 2, held: { epoch: 0, revision: 1 }, resume: null }),
  (rogue) => rogue.send({ type: 'newerEpoch', epoch: 2 ** 40, epochProof: '0'.repeat(32) }),
  (rogue) => rogue.send({ type: 'wantsTurn' }),
  (rogue) => rogue.command('matchStarted', null),
];

/** One rogue has the code. The other has not, and the teacher never lets it in. */
export function createRogues(world) {
  const { hub, sessionId, env, random } = world;
  const connect = (code) => connectRogue({ transport: hub.transport('10.0.0.66'), sessionId, env, code });
  const [insider, outsider] = [connect(world.teacher.view().code), connect('AAAAAA')];
  const mayHaveBeenHandedOver = (matchId) => world.diary.deeds.some(({ subject }) => subject === matchId);
  let misdeeds = 0;
  return {
    act() {
      const live = world.teacher.tablet ? world.teacher.state().live : [];
      const match = random.pick(live.filter(({ deviceId }) => deviceId !== insider.id));
      random.pick(MISDEEDS)(random.pick([insider, insider, outsider]), { match, name: `rogue-${(misdeeds += 1)}` });
    },
    check({ session, live }) {
      assert.notEqual(session.bonusValue, MARK, "a guest used the teacher's powers");
      const isMarked = ({ id, scoreA, scoreB }) => Math.max(scoreA, scoreB) === MARK && !mayHaveBeenHandedOver(id);
      assert(!live.some(isMarked), "a tablet scored another's match");
      assert(
        outsider.heard.every(({ type, status }) => type === 'beat' || (type === 'admission' && status !== 'admitted')),
        'a stranger was admitted',
      );
    },
    stop: () => [insider, outsider].forEach((rogue) => rogue.stop()),
  };
}
