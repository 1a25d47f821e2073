// Deliberate faults, each of which the simulation must notice. `target` is a module of core and one of its exports,
// `wrap` makes the broken version from the sound one, and `complaint` is what the simulation should say.

const inDecide = (complaint, change) => ({
  target: ['session/decide/index.js', 'decide'],
  wrap: (decide) => (state, command, context) =>
    change({ decide, state, command, context }) ?? decide(state, command, context),
  complaint,
});

const inFactory = (target, complaint, change) => ({
  target,
  wrap:
    (create) =>
    (...parts) => {
      const made = create(...parts);
      return { ...made, ...change(made) };
    },
  complaint,
});

export const BREAKS = {
  everyResultRefused: inDecide(/refused for no cause/, ({ decide, state, command, context }) => {
    const { event } = decide(state, command, context);
    if (event?.type !== 'matchSubmitted') return null;
    const results = [{ ...event.payload.result, reason: 'duplicate', unknownPlayers: [] }];
    return { refusal: 'duplicate', event: { type: 'resultsRefused', payload: { results } } };
  }),
  noDuplicateCheck: {
    target: ['session/decide/conflicts.js', 'looksLikeSameMatch'],
    wrap: () => () => false,
    complaint: /entered twice/,
  },
  resendsNotRecognised: inDecide(/[1-9]\d* doubled|for no cause: matchEnded/, ({ decide, state, command, context }) => {
    const history = state.history.map((entry) => ({ ...entry, submissionId: 'forgotten' }));
    return command.type === 'matchSubmitted' ? decide({ ...state, history }, command, context) : null;
  }),
  datedOnArrival: inDecide(/not in the order|for no cause: duplicate/, ({ decide, state, command, context }) =>
    decide(state, command, { ...context, at: context.now }),
  ),
  anyTabletScores: inDecide(/another's match/, ({ command }) =>
    command.type === 'scoreChanged' ? { event: command } : null,
  ),
  guestsAreTeachers: inDecide(/teacher's powers/, ({ decide, state, command, context }) =>
    command.type === 'settingsChanged' ? decide(state, command, { ...context, actor: 'teacher' }) : null,
  ),
  noCap: inDecide(/over the cap/, ({ decide, state, command, context }) =>
    command.type.startsWith('match')
      ? decide({ ...state, session: { ...state.session, matchCap: null } }, command, context)
      : null,
  ),
  scoresStuckAtOne: inDecide(/not what was tapped/, ({ decide, state, command, context }) => {
    if (command.type !== 'scoreChanged' || command.tapNumber === undefined) return null;
    const payload = {
      ...command.payload,
      scoreA: Math.min(1, command.payload.scoreA),
      scoreB: Math.min(1, command.payload.scoreB),
    };
    return decide(state, { ...command, payload }, context);
  }),
  closeIgnored: inDecide(/through a close/, ({ command }) => (command.payload.status === 'closed' ? {} : null)),
  anybodyAdmitted: inFactory(['sync/host/admission.js', 'createAdmission'], /stranger was admitted/, () => ({
    isRightCode: () => true,
  })),
  oldHostStays: inFactory(['sync/host/authority.js', 'createAuthority'], /two hosts/, () => ({ stepDown() {} })),
  broadcastBeforeSaving: inFactory(['storage/autosave.js', 'createAutosave'], /unsaved change/, () => ({
    whenSaved: (callback) => callback(),
  })),
  queueNotSaved: inFactory(['storage/sessionStorage.js', 'createSessionStorage'], /[1-9]\d* lost/, ({ write }) => ({
    write: (record) =>
      write(record.localState.queue ? { ...record, localState: { ...record.localState, queue: [] } } : record),
  })),
  copyOverwritten: {
    target: ['session/merging.js', 'mergedCopy'],
    wrap: (mergedCopy) => (own, _copy, renew) => mergedCopy(own, own, renew),
    complaint: /reached the copy was undone/,
  },
  /** Every rejoin brings the whole session, which on a slow link is how a class comes never to recover. */
  snapshotOnEveryRejoin: {
    target: ['session/changes.js', 'changesSince'],
    wrap: (changesSince) => (state, held) => changesSince(state, held?.revision === state.revision ? held : null),
    complaint: /agreeing took|[1-9]\d* diverged/,
  },
};
