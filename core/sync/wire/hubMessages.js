// What a tablet and the relay say to each other, on their own encrypted channel.
import * as z from '../../libraries/zod.js';
import { CODE_PATTERN, KEY_PATTERN } from '../../ids.js';
import { LIMITS } from '../../limits.js';
import { bytesOfText } from './bytes.js';
import { PROTOCOL } from './envelope.js';

export const HUB_PROLOGUE = bytesOfText(`classroom-scorer ${PROTOCOL} hub`);

export const sessionKey = z.string().check(z.regex(KEY_PATTERN));
const code = z.string().check(z.regex(CODE_PATTERN));
const epoch = z.int().check(z.gte(0));
const shortText = z.string().check(z.minLength(1), z.maxLength(LIMITS.nameLength));
const sessionId = z.string().check(z.regex(/^[A-Za-z0-9-]{1,36}$/));
const nothing = z.object({});

const TO_HUB_BYTES = LIMITS.frameBytes;
const FROM_HUB_BYTES = LIMITS.saveFileBytes;

export const FROM_HOST = {
  mostBytes: TO_HUB_BYTES,
  schemas: {
    // Sent on connecting, and again when any of it changes. A session that is not open is neither found nor listed.
    host: z.object({ instanceId: shortText, key: sessionKey, code, name: shortText, epoch, isOpen: z.boolean() }),
  },
};

export const TO_HOST = {
  mostBytes: FROM_HUB_BYTES,
  schemas: {
    // Whether the code is now this session's, is another's, or must be asked for again later.
    hosting: z.object({ codeStatus: z.enum(['held', 'taken', 'later']) }),
    superseded: z.object({ epoch }),
  },
};

export const FROM_LOOKUP = {
  mostBytes: TO_HUB_BYTES,
  schemas: { find: z.object({ code }), list: nothing },
};

export const TO_LOOKUP = {
  mostBytes: FROM_HUB_BYTES,
  schemas: {
    // After `notFound`, `found` still follows if a host turns up with that code.
    found: z.object({ code, sessionId }),
    notFound: z.object({ code, reason: z.enum(['notFound', 'tooManyTries']) }),
    // Sent again whenever the list changes.
    sessions: z.object({ sessions: z.array(z.object({ id: sessionId, name: shortText })) }),
  },
};
