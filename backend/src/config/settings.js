import { InputError } from '@scorer/core/inputError';
import { DEFAULT_PORT } from '@scorer/core/sync/origins';
import envPaths from 'env-paths';
import * as z from 'zod/mini';

const whole = (min, max) => z.pipe(z.coerce.number(), z.int().check(z.gte(min), z.lte(max)));

/** Each environment variable: its default, its shape, and its line in `--help` and in errors. */
export const SETTINGS = {
  PORT: [String(DEFAULT_PORT), whole(0, 65_535), 'the port to listen on, from 0 to 65535'],
  HOST: ['0.0.0.0', z.string(), 'the address to listen on'],
  DATA_DIR: [envPaths('classroom-scorer', { suffix: '' }).data, z.string(), 'the folder for the copies of sessions'],
  TRUST_PROXY: ['0', whole(0, 10), 'how many proxies stand in front, from 0 to 10'],
  CORS_ORIGINS: ['', z.string(), 'other origins that may call the API, separated by commas'],
  EXPO_PUBLIC_SENTRY_DSN: [
    '',
    z.union([z.literal(''), z.url()]),
    'the Sentry DSN to which browsers send crash reports',
  ],
  LOG_LEVEL: ['warn', z.enum(['silent', 'error', 'warn', 'info']), 'silent, error, warn or info'],
};

/** Checks the environment once, at the start. */
export function readSettings(environment) {
  function read(name) {
    const [fallback, schema, meaning] = SETTINGS[name];
    const { success, data } = schema.safeParse(environment[name] || fallback);
    if (!success) throw new InputError(`${name} cannot be "${environment[name]}". It is ${meaning}.`);
    return data;
  }
  return {
    port: read('PORT'),
    host: read('HOST'),
    dataDir: read('DATA_DIR'),
    trustedProxies: read('TRUST_PROXY'),
    corsOrigins: read('CORS_ORIGINS')
      .split(/\s*,\s*/)
      .filter(Boolean),
    sentryDsn: read('EXPO_PUBLIC_SENTRY_DSN'),
    logLevel: read('LOG_LEVEL'),
  };
}
