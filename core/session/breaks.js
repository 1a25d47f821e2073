// A break is a time during which the teacher's tablet ran another class: `{from, to}`, with a `to` of null while it
// lasts. Nobody watches this class meanwhile, so what is played in a break is not counted unseen.

/** A tablet that has been out of touch for more breaks than this has been away for most of a term. */
const BREAKS_KEPT = 20;

/** Whether the teacher has gone on to another class. */
export const isLeft = ({ breaks }) => breaks.at(-1)?.to === null;

export const breakRefusal = ({ breaks }, time) =>
  breaks.some(({ from, to }) => time > from && (to === null || time < to)) ? 'classLeft' : null;

export const withBreakFrom = ({ breaks }, from) => [...breaks.slice(1 - BREAKS_KEPT), { from, to: null }];

export const withBreakEnded = ({ breaks }, time) => breaks.map(({ from, to }) => ({ from, to: to ?? time }));
