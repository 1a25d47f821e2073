import { isLoopback } from '@scorer/core/sync/origins';
import { clientAddress, tabletOrigins } from '../services/network.service.js';

export const reply = (response, { status, body }) =>
  response.status(status).set('Cache-Control', 'no-store').json(body);

/** Serves one of core's routes. */
export const answerWith = (answer, hub, settings) => (request, response) => {
  const { params, body } = request;
  reply(response, answer(hub, { params, body, address: clientAddress(request, settings) }));
};

/** What the web app needs to know. Only a teacher who opened localhost is told this machine's other addresses. */
export const describeHub = (settings) => (request, response) => {
  const local = isLoopback(clientAddress(request, settings));
  const origins = local ? tabletOrigins(settings.host, request.socket.localPort) : [];
  reply(response, { status: 200, body: { origins, sentryDsn: settings.sentryDsn } });
};
