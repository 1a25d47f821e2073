import { randomBytes } from 'node:crypto';
import { DISCOVERY_SERVICE, isLoopback } from '@scorer/core/sync/origins';
import { PROTOCOL } from '@scorer/core/sync/wire/envelope';
import { Bonjour } from 'bonjour-service';

/** Announces the hub over mDNS, unless it listens on loopback. Returns a function that withdraws it. */
export function announceHub({ host, port }, logger) {
  if (isLoopback(host)) return async () => {};
  const onError = (error) => logger.warn({ code: error.code }, 'Tablets will not find this hub by themselves');
  const bonjour = new Bonjour({}, onError);
  bonjour.server.mdns.on('error', onError);
  // A name of its own keeps the machine's, which is often a person's, out of the record.
  const name = `classroom-scorer-${randomBytes(3).toString('hex')}`;
  bonjour.publish({
    ...DISCOVERY_SERVICE,
    name,
    host: `${name}.local`,
    port,
    txt: { v: String(PROTOCOL) },
    disableIPv6: true,
  });
  return () => new Promise((resolve) => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
}
