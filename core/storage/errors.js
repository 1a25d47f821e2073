import { InputError } from '../inputError.js';

/** The device refused a read or a write: it is full or failing. Trying again may work. */
export class StorageError extends Error {}

/** What was saved cannot be understood, now or later. */
export class DamagedSaveError extends InputError {}
