// An epoch is one teacher's tablet's spell as the authority. Opening a save file starts a higher one, to which the
// guests move and the older host gives way. A version of the session is `{epoch, revision}`.

const ANCESTORS_KEPT = 50;

export const versionOf = ({ epoch, revision }) => ({ epoch, revision });

/** The state in an epoch above its own and `above`. The random step keeps two openings of one file apart. */
export function inNewEpoch(state, above, randomBytes) {
  const step = randomBytes(3).reduce((sum, byte) => sum * 256 + byte, 0) + 1;
  const revision = state.revision + 1;
  return {
    ...state,
    epoch: Math.max(state.epoch, above) + step,
    ancestors: [...state.ancestors, versionOf(state)].slice(-ANCESTORS_KEPT),
    revision,
    structureRevision: revision,
    changedAt: { ...state.changedAt, ancestors: revision },
  };
}

/** The state as a branch of its own, for when what it did after `version` was lost and the numbers used again. */
export const partedAt = (state, version) => ({
  ...state,
  epoch: state.epoch + 1,
  ancestors: [...state.ancestors, version].slice(-ANCESTORS_KEPT),
});

/** The last revision that `state` and a copy at `version` have in common, or null if that is not known. */
export function commonRevision(state, version) {
  const shared = [versionOf(state), ...state.ancestors].find(({ epoch }) => epoch === version.epoch);
  return shared ? Math.min(shared.revision, version.revision) : null;
}

/** Whether `state` holds everything that a copy at `version` does. */
export const includesVersion = (state, version) => commonRevision(state, version) === version.revision;

/** The last revision that two copies have in common, or -1 if they no longer remember one. */
export const lastSharedRevision = (a, b) =>
  Math.max(...[versionOf(b), ...b.ancestors].map((version) => commonRevision(a, version) ?? -1));
