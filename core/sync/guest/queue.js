import { COMMANDS_PER_MESSAGE } from '../wire/messages.js';

const MOST_MESSAGES_OUT = 2;

export const matchIdOf = ({ payload }) => payload.matchId ?? payload.match.id;
export const isResult = ({ type }) => type === 'matchSubmitted';
export const endsMatch = (command) => isResult(command) || command.type === 'matchAbandoned';

/** A submission carries the whole match, so like an abandonment it makes that match's earlier commands needless. */
const outdates = (command, earlier) =>
  endsMatch(command) && !isResult(earlier) && matchIdOf(earlier) === matchIdOf(command);

/**
 * A guest's commands, `{type, payload, at}`, from the press until the confirmed state includes their outcome. Each is
 * unsent, or has progress on the present channel:
 *   {stage: 'sent'}
 *   {stage: 'judged', revision, refusal}   it can go once the confirmed state reaches that revision
 *   {stage: 'parked'}                      the teacher's list has no room for it, so it lets the rest go first
 */
export function createQueue(saved) {
  let commands = saved;
  let progress = new Map();
  /** The commands of each message that awaits its verdicts, oldest first. */
  let messagesOut = [];
  const retried = new WeakSet();
  const stageOf = (command) => progress.get(command)?.stage;

  function unpark(count) {
    for (const command of commands.filter((one) => stageOf(one) === 'parked').slice(0, count)) {
      progress.delete(command);
      retried.add(command);
    }
  }

  function drop(isDone) {
    const dropped = commands.filter(isDone).map((command) => ({ ...command, refusal: progress.get(command)?.refusal }));
    if (dropped.length === 0) return dropped;
    const kept = new Set(commands.filter((command) => !isDone(command)));
    for (const command of progress.keys()) if (!kept.has(command)) progress.delete(command);
    commands = [...kept];
    return dropped;
  }

  return {
    commands: () => commands,
    isParked: (command) => stageOf(command) === 'parked',
    isAwaitingVerdicts: () => messagesOut.length > 0,
    hasStartOf: (matchId) => commands.some((one) => one.type === 'matchStarted' && matchIdOf(one) === matchId),
    hasUnsentFor: (matchId) => commands.some((command) => !stageOf(command) && matchIdOf(command) === matchId),

    add(command) {
      drop((earlier) => outdates(command, earlier));
      commands = [...commands, command];
    },

    /** The next wanted commands to send, or null if there are none or enough are on their way. */
    takeMessage(isWanted) {
      const message = [];
      for (let place = 0; messagesOut.length < MOST_MESSAGES_OUT && place < commands.length; place += 1) {
        if (!stageOf(commands[place]) && isWanted(commands[place])) message.push(commands[place]);
        if (message.length === COMMANDS_PER_MESSAGE) break;
      }
      if (message.length === 0) return null;
      for (const command of message) progress.set(command, { stage: 'sent' });
      messagesOut.push(message);
      return message;
    },

    noteVerdicts({ revision, refusals }) {
      for (const [place, command] of (messagesOut.shift() ?? []).entries()) {
        const refusal = refusals[place];
        const isParked = refusal === 'tooManyUndecided';
        if (progress.has(command))
          progress.set(command, isParked ? { stage: 'parked' } : { stage: 'judged', revision, refusal });
        // There was room for one, so there may be for more.
        if (retried.has(command) && !isParked) unpark(2);
      }
    },

    /** Drops and returns, each with its `refusal`, the commands whose outcome a state at `revision` includes. */
    dropJudged: (revision) =>
      drop((command) => stageOf(command) === 'judged' && progress.get(command).revision <= revision),
    retryParked: () => unpark(1),

    /** The channel is gone. All is sent again on the next, and the host recognises what it has already done. */
    forgetProgress() {
      progress = new Map([...progress].filter(([, { stage }]) => stage === 'parked'));
      messagesOut = [];
    },

    /** Call only when nothing is on its way. */
    correctTimes(corrected) {
      progress = new Map();
      commands = commands.map(({ type, payload, at }) => {
        const duration = isResult({ type }) && {
          duration: Math.max(0, corrected(at) - corrected(at - payload.duration)),
        };
        return { type, payload: { ...payload, ...duration }, at: corrected(at) };
      });
    },
  };
}
