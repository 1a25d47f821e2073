import { randomUUID } from 'node:crypto';

/** Gives each request an id and a log line. The line holds the route's pattern, because a path may hold a code. */
export const requestLog = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  request.id = randomUUID();
  response.set('X-Request-Id', request.id);
  response.on('finish', () => {
    const { id, method, route } = request;
    const ms = Math.round(performance.now() - startedAt);
    logger.info({ id, method, route: route?.path, status: response.statusCode, ms }, 'request');
  });
  next();
};
