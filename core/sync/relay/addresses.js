const LOCAL = /^(127\.|10\.|192\.168\.|169\.254\.|172\.(1[6-9]|2\d|3[01])\.|::1$|f[cd][0-9a-f]{2}:|fe80:)/i;

export const plainAddress = (address = '') => address.replace(/^::ffff:/i, '');

/** Two local addresses share the hub's own network. Through the internet, one school is one public address. */
export const sameNetwork = (a, b) => a === b || (LOCAL.test(a) && LOCAL.test(b));
