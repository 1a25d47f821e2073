// The app's one gateway for HTTP.
import { parseJson } from '@scorer/core/json';
import { reportError } from './errorReports';

const TIMEOUT_MS = 4000;
const UNREACHABLE = { error: { code: 'unreachable', message: 'Cannot reach the teacher’s tablet or the server' } };

/** Resolves to the hub's answer, which may be `{error: {code, message}}`. It never rejects. */
async function request(origin, path, { body, timeoutMs = TIMEOUT_MS } = {}) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const post = body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(origin + path, { ...post, signal: controller.signal });
    const answer = parseJson(await response.text());
    if (answer && (response.ok || typeof answer.error?.message === 'string')) return answer;
    throw new Error(`An answer with status ${response.status} could not be read`);
  } catch (error) {
    reportError(error, 'hub request');
    return UNREACHABLE;
  } finally {
    clearTimeout(timer);
  }
}

export const findSession = (origin, code) => request(origin, `/sessions/${encodeURIComponent(code)}`);

/** A session can start without a server, so this does not wait long. */
export const reserveCode = (origin, key) => request(origin, '/sessions', { body: { key }, timeoutMs: 1000 });

export const hubConfig = (origin) => request(origin, '/config');

export async function listSessions(origin) {
  const { sessions } = await request(origin, '/sessions');
  const wellFormed = (session) => typeof session?.id === 'string' && typeof session.name === 'string';
  return Array.isArray(sessions) ? sessions.filter(wellFormed).map(({ id, name }) => ({ id, name, origin })) : null;
}
