// A break is a time during which the teacher's tablet ran another class: `{from, to, invitation}`, with a `to` of null
// while it lasts. Nobody watches this class meanwhile, so what is played in a break is not counted unseen.

/** A tablet that has been out of touch for more breaks than this has been away for most of a term. */
const BREAKS_KEPT = 20;

/** Whether the teacher has gone on to another class. */
export const isLeft = ({ breaks }) => breaks.at(-1)?.to === null;

export const breakRefusal = ({ breaks }, time) =>
  breaks.some(({ from, to }) => time > from && (to === null || time < to)) ? 'classLeft' : null;

/** Where the class's tablets are to go, `{sessionId, code}`, or null. */
export const invitationOf = ({ breaks }) => breaks.at(-1)?.invitation ?? null;

/** Leaving a class that is already left only changes the invitation. */
export function withBreakBegun(state, at, invitation) {
  if (isLeft(state)) return [...state.breaks.slice(0, -1), { ...state.breaks.at(-1), invitation }];
  return [...state.breaks.slice(1 - BREAKS_KEPT), { from: at, to: null, invitation }];
}

export const withBreakEnded = ({ breaks }, at) =>
  breaks.map(({ from, to }) => ({ from, to: to ?? at, invitation: null }));
