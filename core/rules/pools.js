/** The pool of every player who is in no other. It is never stored: such a player's `poolId` is null. */
export const GENERAL_POOL = Object.freeze({ id: null, name: 'General' });

/** "Pool A" for a pool called "A"; a longer name stands by itself. */
export const poolLabel = ({ name }) => (name.length <= 2 ? `Pool ${name}` : name);

/** The name of the pool that has this label. */
export const poolNameOf = (label) => label.replace(/^pool (?=.{1,2}$)/i, '');

/** Equal for pools that people could not tell apart, such as "A" and "pool a". */
export const poolKey = (pool) => poolLabel(pool).toLowerCase();

export const freePoolName = (pools) =>
  [...'ABCDEFGH'].find((name) => !pools.some((pool) => poolKey(pool) === poolKey({ name })));
