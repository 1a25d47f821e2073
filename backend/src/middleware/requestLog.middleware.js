import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';

function newRequestId(_request, response) {
  const id = randomUUID();
  response.setHeader('X-Request-Id', id);
  return id;
}

/** The whole of a log line. It has the route's pattern and no path or header, because those may hold a code. */
const safeFields = ({ method, route }, { statusCode }, { responseTime }) => ({
  method,
  route: route?.path,
  status: statusCode,
  ms: responseTime,
});

/** Gives each request an id and a log line. */
export const requestLog = (logger) =>
  pinoHttp({
    logger,
    genReqId: newRequestId,
    customAttributeKeys: { reqId: 'id' },
    // Unless they are quiet, these loggers add the request's URL and headers to every line.
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: safeFields,
    customErrorObject: (request, response, _error, timing) => safeFields(request, response, timing),
  });
