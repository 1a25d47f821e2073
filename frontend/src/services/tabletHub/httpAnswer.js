import { parseJson } from '@scorer/core/json';
import { API_ROUTES, failure } from '@scorer/core/sync/relay/api';
import { PING_PATH } from '@scorer/core/sync/wire/envelope';
import { Buffer } from 'buffer';

const ROUTES = API_ROUTES.map((route) => ({
  ...route,
  pattern: new RegExp(`^${route.path.replace(':code', '([^/?]+)')}/?(?:\\?|$)`),
}));

function decoded(text) {
  try {
    return decodeURIComponent(text);
    // eslint-disable-next-line no-restricted-syntax -- the caller is answered with badRequest
  } catch {
    return null;
  }
}

/** `{status, body}` for a whole request, from core's routes. */
export function answerRequest(hub, { method, url, text, address }) {
  if (url.split('?')[0] === PING_PATH) return { status: 204 };
  const route = ROUTES.find((candidate) => candidate.method === method && candidate.pattern.test(url));
  if (!route) return failure('noRoute');
  const code = decoded(route.pattern.exec(url)[1] ?? '');
  const body = text === '' ? {} : parseJson(text);
  return code === null || body === undefined
    ? failure('badRequest')
    : route.answer(hub, { params: { code }, body, address });
}

export function responseBytes({ status, body }) {
  const json = JSON.stringify(body) ?? '';
  const head = [
    `HTTP/1.1 ${status} ${status < 400 ? 'OK' : 'Error'}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(json)}`,
    'Cache-Control: no-store',
    'Connection: close',
  ];
  return Buffer.from(`${head.join('\r\n')}\r\n\r\n${json}`);
}
