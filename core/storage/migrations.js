// The one chain through which every save is read: its own format's reader, then each later upgrade in turn.
// docs/architecture.md says how to add to it.
import { InputError } from '../inputError.js';
import { soundStateOf } from '../session/references.js';
import { checked, sessionSource } from '../session/schemas.js';
import { format1 } from './format1.js';
import { format1to2 } from './format1to2.js';
import { format2 } from './format2.js';

/** Every format in order, from 1. `upgrade` turns what the one before reads into what this one does. */
const FORMATS = [{ format: format1 }, { format: format2, upgrade: format1to2 }];

export const SAVE_VERSION = FORMATS.length;
export const currentFormat = FORMATS.at(-1).format;

/** The format of that version, or null if there never was one. `what` is 'file' or 'session', for the message. */
export function formatOf(version, what) {
  if (!Number.isInteger(version)) return null;
  if (version > SAVE_VERSION) {
    throw new InputError(`This ${what} was saved by a newer version of the app. Update the app to open it.`);
  }
  return FORMATS[version - 1]?.format ?? null;
}

/**
 * Brings what a format's reader gave up to date, with a checked `state` in place of its `source`. `kind` is 'file' or
 * 'stored'. Returns null if there was nothing, or the session is not sound.
 */
export function migrated(saved, version, kind, role) {
  if (!saved) return null;
  const { source, ...rest } = FORMATS.slice(version).reduce((older, { upgrade }) => upgrade[kind](older, role), saved);
  const checkedSource = checked(sessionSource, source);
  const state = checkedSource && soundStateOf(checkedSource);
  return state && { ...rest, state };
}
