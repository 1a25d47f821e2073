/** Something that a person gave us cannot be used. The message is written for that person. */
export class InputError extends Error {}
