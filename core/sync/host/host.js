// The teacher's tablet. It offers screens the same interface as a guest (see ../tablet.js), and the teacher's powers.
import { COMMANDS, checkedMessage } from '../../session/schemas.js';
import { TEACHER } from '../../session/state.js';
import { createObservable } from '../observable.js';
import { createLedger } from './ledger.js';
import { epochAfter } from './record.js';
import { createSharing } from './sharing.js';

export function createHost({ key, record, slot, env }) {
  let replaced = false;
  const { getView, subscribe, publish } = createObservable(computeView);
  const ledger = createLedger({ record, slot, clock: env.clock, onChange: publish });
  const { seen, uplink, desk, greet, lookAround, answerRequest } = createSharing({
    key,
    ledger,
    env,
    onChange: publish,
    onReplaced: yieldToTwin,
  });

  function connection() {
    if (replaced) return 'replaced';
    if (ledger.supersededBy !== null) return 'superseded';
    if (!uplink.isWanted()) return 'alone';
    return seen.hosting ? 'live' : (seen.denial ?? 'offline');
  }

  function computeView() {
    const { state, code, autosave } = ledger;
    const { online, waiting, away } = seen;
    const storageFailing = autosave.isFailing();
    return {
      role: 'host',
      deviceId: TEACHER,
      state,
      connection: connection(),
      storageFailing,
      code,
      online,
      waiting,
      away,
    };
  }

  function stop() {
    ledger.autosave.stop();
    uplink.disconnect();
  }

  function yieldToTwin() {
    replaced = true;
    stop();
    publish();
  }

  function act(type, payload) {
    if (replaced || ledger.supersededBy !== null) return 'superseded';
    const command = checkedMessage(COMMANDS, { type, payload });
    if (!command) return 'invalid';
    const verdict = ledger.fromTeacher(command);
    if (verdict.event) desk.commit(verdict);
    if (type === 'settingsChanged') greet();
    if (type === 'deviceChanged') desk.reconsider(payload.device.id);
    if (type !== 'scoreChanged') lookAround();
    return verdict.event ? null : (verdict.refusal ?? null);
  }

  return {
    ...{ getView, subscribe, act, stop, yieldToTwin, answerRequest },
    now: ledger.now,
    randomBytes: env.randomBytes,
    saved: ledger.autosave.settled,
    wake: uplink.wake,

    connect(transport) {
      if (!replaced && ledger.supersededBy === null) uplink.connect(transport);
      publish();
    },
    disconnect() {
      uplink.disconnect();
      publish();
    },
    setCode(code) {
      ledger.change({ code });
      greet();
    },
    /** Makes a superseded copy the newest again. Guests then offer it the results that it lacks. */
    reclaim: () => ledger.startEpoch(epochAfter([ledger.state.epoch, ledger.supersededBy ?? 0], env.clock)),
  };
}
