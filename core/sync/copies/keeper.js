// Keeps a copy of every session that is hosted through a relay, and gives them out to the holder of the teacher's link.
// It is handed a `shelf`:
//   storageOf(sessionId)                     a session storage for the role 'host'
//   summaries()                              `{id, key, name, code, isOpen, epoch, players, results, copiedAt}` of each
//   summaryOf(sessionId)
//   hasRoom({sessionId, address, added})
//   write({key, address, record}, save)      notes the summary around `save()`
//   erase(sessionId)
import { digest } from '../../ids.js';
import { createAllowances } from '../allowance.js';
import { createDownload } from '../wire/download.js';
import { createKeptCopy } from './keptCopy.js';

/** The largest session is under half of this. */
const MOST_UPLOAD_BYTES = 1_000_000;
/** In bytes, for each address. Reading an update takes the relay's time. */
const UPLOAD_RATE = { burst: 20_000_000, perSecond: 100_000 };
/** How long a copy stays in memory, with any upload that was cut short, after its host has gone. */
const LINGER_MS = 30_000;
const REREAD_MS = 10_000;

/** The copies that are in use. `borrow(sessionId)` returns `{upload, inTurn(work), giveBack()}`. */
function createLoans(shelf, env) {
  /** By session, `{copy, upload, turn, users, timer}`. */
  const inUse = new Map();

  function borrow(sessionId) {
    if (!inUse.has(sessionId)) {
      const copy = createKeptCopy({ sessionId, shelf }, env);
      inUse.set(sessionId, { copy, upload: createDownload(), turn: Promise.resolve(), users: 0, timer: null });
    }
    const entry = inUse.get(sessionId);
    entry.users += 1;
    env.clock.clearTimeout(entry.timer);
    return {
      upload: entry.upload,
      /** Work on one copy takes turns. */
      inTurn(work) {
        entry.turn = entry.turn.then(() => work(entry.copy)).catch((error) => env.reportError(error, 'keeping a copy'));
      },
      giveBack() {
        entry.users -= 1;
        if (entry.users === 0) entry.timer = env.clock.setTimeout(() => inUse.delete(sessionId), LINGER_MS);
      },
    };
  }

  async function stop() {
    for (const { timer } of inUse.values()) env.clock.clearTimeout(timer);
    await Promise.all([...inUse.values()].map(({ turn }) => turn));
  }
  return { borrow, stop };
}

/** Serves one host's socket. Returns `{receive(message), close()}`. */
function attachHost({ key, sessionId, address, tell, closeSocket }, { loans, allowances }, { clock }) {
  const { upload, inTurn, giveBack } = loans.borrow(sessionId);
  let isUploading = false;
  let isBusy = false;
  let isClosed = false;
  let rereading = null;

  /** A host asks for one thing at a time. It asks nothing of an unreadable copy, and is told when that changes. */
  function answer(work) {
    if (isBusy) return closeSocket();
    isBusy = true;
    clock.clearTimeout(rereading);
    inTurn(async (copy) => {
      const message = await work(copy);
      isBusy = false;
      if (isClosed) return;
      if (message.problem === 'unreadable') rereading = clock.setTimeout(() => answer(presentStatus), REREAD_MS);
      tell(message);
    });
  }
  const statusMessage = (status) => ({ type: 'copyStatus', ...status, resume: upload.resumePoint() });
  const presentStatus = async (copy) => statusMessage(await copy.status());

  const handlers = {
    piece({ bytes: piece }) {
      if (!allowances.take(address, piece.length)) return closeSocket();
      if (isUploading) tell({ type: 'pieceReceived', numbers: [] });
      const bytes = isUploading ? upload.add(piece) : piece;
      if (!bytes) return;
      isUploading = false;
      upload.discard();
      answer(async (copy) => {
        const { held, problem } = await copy.update({ key, address, bytes });
        return problem ? statusMessage({ held, problem }) : { type: 'copied', numbers: [held.epoch, held.revision] };
      });
    },
    upload(message) {
      if (message.length > MOST_UPLOAD_BYTES) return closeSocket();
      isUploading = true;
      upload.begin(message);
    },
    wantsCopy() {
      if (!allowances.take(address, MOST_UPLOAD_BYTES)) return closeSocket();
      answer(async (copy) => {
        const text = await copy.text(key);
        return text ? { type: 'copyText', sessionId, text } : presentStatus(copy);
      });
    },
  };

  function close() {
    isClosed = true;
    clock.clearTimeout(rereading);
    allowances.sweep();
    giveBack();
  }

  answer(presentStatus);
  return { receive: (message) => handlers[message.type](message), close };
}

export function createKeeper({ shelf, linkSecret }, env) {
  const allowances = createAllowances(UPLOAD_RATE, env.clock);
  const loans = createLoans(shelf, env);
  const refusal = (reason) => ({ type: 'copiesRefused', reason });
  const listing = () => ({
    type: 'copies',
    copies: shelf
      .summaries()
      .map(({ id, name, players, results, copiedAt }) => ({ id, name, players, results, copiedAt })),
  });

  const LINK_ANSWERS = {
    deleteCopy: async (copy) => ((await copy.erase()) ? listing() : refusal('unreadable')),
    async getCopy(copy, { id: sessionId, key }) {
      const text = key && (await copy.text(key));
      return text ? { type: 'copyText', sessionId, text } : refusal('unreadable');
    },
  };

  /** Answers a request that came by the teacher's link. Comparing hashes gives away nothing by its timing. */
  function answerLink({ type, secret, sessionId }, tell) {
    if (digest(secret) !== digest(linkSecret)) return tell(refusal('wrongLink'));
    if (type === 'listCopies') return tell(listing());
    const summary = shelf.summaryOf(sessionId);
    if (!summary) return tell(refusal('gone'));
    const { inTurn, giveBack } = loans.borrow(sessionId);
    inTurn(async (copy) => tell(await LINK_ANSWERS[type](copy, summary)));
    giveBack();
  }

  return {
    attachHost: (host) => attachHost(host, { loans, allowances }, env),
    answerLink,
    epochOf: (sessionId) => shelf.summaryOf(sessionId)?.epoch ?? 0,
    /** `{id, code}` of the open sessions, latest first, so that a restarted relay knows their codes at once. */
    openSessions: () => shelf.summaries().filter(({ isOpen }) => isOpen),
    /** Resolves once nothing is being written. */
    stop: loans.stop,
  };
}
