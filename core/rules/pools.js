/** The pool of every player who is in no other. It is never stored: such a player's `poolId` is null. */
export const GENERAL_POOL = Object.freeze({ id: null, name: 'General' });
