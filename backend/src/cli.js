#!/usr/bin/env node
// The `classroom-scorer` command. The build bundles it into dist/, beside the web app that it serves.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { InputError } from '@scorer/core/inputError';
import { originOf } from '@scorer/core/sync/origins';
import { renderUnicodeCompact } from 'uqr';
import { SETTINGS, readSettings } from './config/settings.js';
import { startServer } from './server.js';
import { tabletOrigins } from './services/network.service.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const { version } = JSON.parse(readFileSync(beside('../package.json'), 'utf8'));

const HELP = `Usage: classroom-scorer [--help] [--version]

Serves the Classroom Scorer app and relays its live scores. Ctrl+C stops it.
It keeps a copy of every session, which the teacher's link that it prints gives back.

Environment variables:
${Object.entries(SETTINGS)
  .map(([name, [fallback, , meaning]]) => `  ${name.padEnd(24)}${meaning}${fallback && ` (default ${fallback})`}`)
  .join('\n')}`;

function printAddresses({ host, dataDir }, { port, linkSecret }) {
  const origins = tabletOrigins(host, port);
  const here = originOf(['0.0.0.0', '::'].includes(host) ? 'localhost' : host, port);
  console.log(`Classroom Scorer is running.\n  On this machine:  ${here}`);
  for (const origin of origins) console.log(`  On the tablets:   ${origin}`);
  if (origins.length === 0)
    console.log('  Tablets cannot reach it: HOST is loopback, or this machine is on no network.');
  const link = `${origins[0] ?? here}/teacher#${linkSecret}`;
  console.log(`\nA copy of every session is kept in ${dataDir}. This link opens them, so keep it from pupils.`);
  console.log(`Teacher's link: ${link}`);
  if (process.stdout.isTTY && origins.length > 0) console.log(renderUnicodeCompact(link));
}

function readArguments() {
  try {
    return parseArgs({ options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } } }).values;
  } catch (error) {
    if (!error.code?.startsWith('ERR_PARSE_ARGS')) throw error;
    throw new InputError(`Unknown argument. ${error.message}\n\n${HELP}`);
  }
}

async function main() {
  const wanted = readArguments();
  if (wanted.help) return console.log(HELP);
  if (wanted.version) return console.log(version);
  const settings = readSettings(process.env);
  const server = await startServer(settings, { webRoot: beside('web') });
  let stopping = null;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= server.stop()));
  printAddresses(settings, server);
}

try {
  await main();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
