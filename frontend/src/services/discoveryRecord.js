// What a hub's announcement says, and how an answer is read.
import { originOf } from '@scorer/core/sync/origins';
import { PROTOCOL } from '@scorer/core/sync/wire/envelope';

export const isIpv4 = (text) => /^\d+\.\d+\.\d+\.\d+$/.test(text);

/** A link-local address needs its interface, which a URL cannot name. */
const isRoutableIpv6 = (text) => /^[0-9a-f:]+$/i.test(text) && !/^fe[89ab]/i.test(text);

/**
 * A tablet's TXT record, which holds no code and no name. It repeats the tablet's IPv4 address, if that is known,
 * because Android passes on only one of an answer's addresses, and iOS only those that came first.
 */
export const recordFor = (sessionId, address) => ({ v: PROTOCOL, s: sessionId, ...(address && { a: address }) });

/** `{name, origin, sessionId}` for a service that the library has resolved, or null if it gives no way to reach it. */
export function hubOf({ name, host = '', addresses = [], port, txt }) {
  const localName = /^([\w-]+\.local)\.?$/.exec(host)?.[1];
  const address = [...addresses, txt?.a].find(isIpv4) ?? localName ?? addresses.find(isRoutableIpv6);
  return address && port ? { name, origin: originOf(address, port), sessionId: txt?.s ?? null } : null;
}
