import { PING_PATH } from '@scorer/core/sync/wire/envelope';
import cors from 'cors';
import express from 'express';
import { errorEnvelope, unknownRoute } from './middleware/errors.middleware.js';
import { requestLog } from './middleware/requestLog.middleware.js';
import { securityHeaders } from './middleware/security.middleware.js';
import { hubRoutes } from './routes/hub.routes.js';
import { webAppRoutes } from './routes/webApp.routes.js';

/** `webRoot` is the folder of the web build. Without it there is only the API. */
export function createApp({ hub, settings, logger, webRoot }) {
  const app = express();
  // Lost tablets ask this again and again on a link that may be weak, so it gets no headers that it does not need.
  app.disable('x-powered-by').get(PING_PATH, cors(), (_request, response) => response.status(204).end());
  app.use(requestLog(logger), securityHeaders(settings), cors({ origin: settings.corsOrigins }));
  app.use(hubRoutes(hub, settings));
  if (webRoot) app.use(webAppRoutes(webRoot));
  return app.use(unknownRoute, errorEnvelope(logger));
}
