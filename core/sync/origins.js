// A hub is named by its origin, such as `http://192.168.1.20:3000`.

export const DEFAULT_PORT = 3000;

/** The DNS-SD service that hubs announce. Its record holds a protocol version and, from a tablet, its session's id and address. */
export const DISCOVERY_SERVICE = Object.freeze({ type: 'classscorer', protocol: 'tcp' });

export const isLoopback = (host) => /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d+){3})$/i.test(host);

export const originOf = (host, port) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:\/.*)?$/;

/** The origin for an address as people type it (`192.168.1.20`, `gym-pc:3001`, a whole link), or null. */
export function parseOrigin(text) {
  const [, scheme, host, port] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host || Number(port) > 65_535) return null;
  const wantedPort = port ?? (scheme ? null : DEFAULT_PORT);
  return `${scheme ?? 'http'}://${host}${wantedPort ? `:${wantedPort}` : ''}`;
}
