// Going from one class to the next, on the teacher's tablet and on those that it brings along.
import { invitationOf } from '@scorer/core/session/breaks';
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { isOpenInOtherTab, saveName } from '../services/savedSessions';
import { STORAGE_FAILED, attempt } from './attempt';
import { prepareToJoin } from './join.actions';
import { teacherOnly } from './lock.store';
import { memoryLoaded, routeOf, useMemory } from './memory.store';
import { done } from './outcome';
import { isInFront, onRunningChange } from './running';
import { run, shareUnlessChosen, sharedSession } from './sharing';

/** `{place, name, tablets}` of the class that this tablet is sharing, if any tablet is connected to it. Else null. */
export function classWithTablets() {
  const session = sharedSession();
  const { state, online = [] } = session?.tablet.getView() ?? {};
  return online.length > 0 ? { place: session.place, name: state.session.name, tablets: online.length } : null;
}

/** Has the shared class's tablets join the session at `place`, which is the value, and is to be shown next. */
export const bringTabletsTo = teacherOnly((place) =>
  attempt('bring tablets along', STORAGE_FAILED, async () => {
    await run(place, { bringsTablets: true });
    return done(place);
  }),
);

/** After a reload on any screen, the class that was being shared goes on, unless another tab has it. */
export const resumeSharing = () =>
  attempt('resume sharing', STORAGE_FAILED, async () => {
    await memoryLoaded;
    const place = useMemory.getState().sharedPlace;
    if (place && !(await isOpenInOtherTab(saveName(place)))) await shareUnlessChosen(place);
    return done();
  });

/**
 * Joins the class to which the teacher invites this tablet, and calls `onJoining(place)`. An invitation is followed
 * only while the teacher is heard, since a saved one may be a week old. Returns a function that stops it.
 */
export function followInvitations(onJoining) {
  let followed = null;
  return onRunningChange(async (place, { role, state, connection }) => {
    const invitation = role === 'guest' && connection === CONNECTION.live && isInFront(place) && invitationOf(state);
    if (!invitation || invitation === followed) return;
    followed = invitation;
    const hub = { origin: routeOf(saveName(place))?.origin, id: invitation.sessionId };
    const { value: next } = await prepareToJoin(hub, invitation.code, { isInvited: true });
    if (next) onJoining(next);
  });
}
