// What a tablet and the relay say to each other, on their own encrypted channel.
import * as z from '../../libraries/zod.js';
import { CODE_PATTERN, KEY_PATTERN } from '../../ids.js';
import { LIMITS } from '../../limits.js';
import { bytesOfText } from './bytes.js';
import { PROTOCOL } from './envelope.js';

export const HUB_PROLOGUE = bytesOfText(`classroom-scorer ${PROTOCOL} hub`);

export const sessionKey = z.string().check(z.regex(KEY_PATTERN));
const code = z.string().check(z.regex(CODE_PATTERN));
const count = z.int().check(z.gte(0));
const epoch = count;
const shortText = z.string().check(z.minLength(1), z.maxLength(LIMITS.nameLength));
const sessionId = z.string().check(z.regex(/^[A-Za-z0-9-]{1,36}$/));
const nothing = z.object({});

/**
 * A tablet answers each pulse with this, and the relay answers it in kind. A frame that went missing shows only when
 * the next one does not open, so without it the last of a conversation would be awaited for ever.
 */
export const HUB_BEAT = Object.freeze({ type: 'beat', numbers: [] });

const TO_HUB_BYTES = LIMITS.frameBytes;
const FROM_HUB_BYTES = LIMITS.saveFileBytes;

export const FROM_HOST = {
  mostBytes: TO_HUB_BYTES,
  schemas: {
    beat: true,
    // Sent on connecting, and again when any of it changes. Only an 'open' session is found and listed. A 'closed' one
    // still meets its own tablets, and a 'private' one meets none.
    host: z.object({
      ...{ instanceId: shortText, key: sessionKey, code, name: shortText, epoch },
      sharing: z.enum(['open', 'closed', 'private']),
    }),
    // An update of the hub's copy is one piece, or several after an `upload`. It is answered by `copied`,
    // or else by a `copyStatus`.
    upload: z.object({ id: shortText, length: count, offset: count }),
    piece: true,
    wantsCopy: nothing,
  },
};

const copyText = z.object({ sessionId, text: z.string() });

export const TO_HOST = {
  mostBytes: FROM_HUB_BYTES,
  schemas: {
    beat: true,
    // Whether the code is now this session's, is another's, or must be asked for again later.
    hosting: z.object({ codeStatus: z.enum(['held', 'taken', 'later']), keepsCopies: z.boolean() }),
    superseded: z.object({ epoch }),
    // The same session has been opened in a newer tab, so this one must stop.
    otherTab: nothing,
    // What the hub's copy holds, and why the last update was not taken, if it was not.
    copyStatus: z.object({
      held: z.nullable(z.object({ epoch, revision: count })),
      problem: z.nullable(z.enum(['full', 'failing', 'unreadable', 'mismatch'])),
      resume: z.nullable(z.object({ id: shortText, offset: count })),
    }),
    // [epoch, revision]: the update was taken.
    copied: true,
    pieceReceived: true,
    // The copy as a save file.
    copyText,
  },
};

export const FROM_LOOKUP = {
  mostBytes: TO_HUB_BYTES,
  schemas: {
    beat: true,
    find: z.object({ code }),
    list: nothing,
    // For the holder of the teacher's link.
    listCopies: z.object({ secret: z.string() }),
    getCopy: z.object({ secret: z.string(), sessionId }),
    deleteCopy: z.object({ secret: z.string(), sessionId }),
  },
};

export const TO_LOOKUP = {
  mostBytes: FROM_HUB_BYTES,
  schemas: {
    beat: true,
    // After `notFound`, `found` still follows if a host turns up with that code.
    found: z.object({ code, sessionId }),
    notFound: z.object({ code, reason: z.enum(['notFound', 'tooManyTries']) }),
    // Sent again whenever the list changes.
    sessions: z.object({ sessions: z.array(z.object({ id: sessionId, name: shortText })) }),
    copies: z.object({
      copies: z.array(
        z.object({ id: sessionId, name: shortText, players: count, results: count, copiedAt: z.number() }),
      ),
    }),
    copyText,
    copiesRefused: z.object({ reason: z.enum(['wrongLink', 'gone', 'unreadable']) }),
  },
};
