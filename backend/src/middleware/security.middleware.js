import { PING_PATH } from '@scorer/core/sync/wire/envelope';
import helmet from 'helmet';

/** Tablets reach the hub over plain HTTP on the local network, so nothing here may demand HTTPS. */
export const securityHeaders = ({ sentryDsn }) =>
  helmet({
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // The silent video that keeps a screen awake.
        mediaSrc: ['data:'],
        // Older Safari does not count a WebSocket to the page's own host as 'self'. A page may follow its server
        // to a new address.
        connectSrc: [
          "'self'",
          'ws:',
          'wss:',
          `http://*:*${PING_PATH}`,
          ...(sentryDsn ? [new URL(sentryDsn).origin] : []),
        ],
      },
    },
  });
