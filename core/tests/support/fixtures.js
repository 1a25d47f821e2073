import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const fixturePath = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));
export const fixtureBytes = (name) => readFileSync(fixturePath(name));
export const fixtureJson = (name) => JSON.parse(fixtureBytes(name));
