import { failure } from '@scorer/core/sync/relay/api';
import { reply } from '../controllers/hub.controller.js';

export const unknownRoute = (_request, response) => reply(response, failure('noRoute'));

/** An error's message may quote the request, so only its kind and its stack frames are logged. */
export const withoutMessage = (error) => ({ kind: error.name, at: error.stack?.match(/^\s+at .*/gm) });

export const errorEnvelope = (logger) => (error, request, response, _next) => {
  const code = { 404: 'noRoute', 413: 'tooLarge' }[error.status] ?? (error.status < 500 ? 'badRequest' : 'internal');
  if (code === 'internal') logger.error({ id: request.id, ...withoutMessage(error) }, 'failed');
  if (response.headersSent) response.destroy();
  else reply(response, failure(code));
};
