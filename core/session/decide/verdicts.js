// A verdict is `{event, refusal}`, and either may be missing. With neither, the command was already in effect.
// With both, a finished result was refused and the event lists it for the teacher.

export const ALREADY_DONE = Object.freeze({});

/** Refuses if there is a `refusal`, and otherwise announces the event. */
export const unlessRefused = (refusal, type, payload) => (refusal ? { refusal } : { event: { type, payload } });
