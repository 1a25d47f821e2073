import { isVisitor } from '../../ids.js';
import { LIMITS } from '../../limits.js';
import { deviceOf, hasPlayed } from '../../session/state.js';
import { WRONG_CODES, createAllowances } from '../allowance.js';
import { UNREACHABLE_MS } from '../connectionStates.js';
import { atMostCrowdedAddress } from '../crowding.js';

/** Tablets that the session has not seen before, from one address. A whole class may share it. */
const NEW_TABLETS = { burst: 80, perSecond: 0.5 };

/**
 * Who gives up their place when the session is full: a tablet that has gone quiet, or one of an address that holds
 * more than its share, or one that has never played for one that has. Undefined if the newcomer has no such claim.
 */
function displacedBy(newcomer, admitted, state) {
  const isIdle = (connection) => !hasPlayed(state, connection.deviceId());
  const crowd = atMostCrowdedAddress(admitted);
  const neighbours = admitted.filter(({ address }) => address === newcomer.address);
  const hasClaim = crowd.length > neighbours.length + 1 || !isIdle(newcomer);
  const silent = admitted.find((connection) => connection.silentForMs() > UNREACHABLE_MS);
  const fromCrowd = crowd.findLast(isIdle) ?? (crowd.length > neighbours.length + 1 ? crowd.at(-1) : undefined);
  return silent ?? (hasClaim ? fromCrowd : undefined);
}

/** Decides who may come in. Its limits are for each address, so that one tablet cannot use up the class's. */
export function createAdmission({ clock }) {
  /** The teacher's answers to tablets that asked to be let in, by their ids. */
  const answers = new Map();
  const [wrongCodes, newTablets] = [WRONG_CODES, NEW_TABLETS].map((rate) => createAllowances(rate, clock));

  function mayEnter(state, { deviceId, hasToken, hasCode }) {
    if (deviceOf(state, deviceId) || answers.get(deviceId) === true) return true;
    return state.devices.length < LIMITS.knownTablets && (hasToken || (hasCode && !state.session.needsApproval));
  }

  return {
    answerRequest: (deviceId, letIn) => answers.set(deviceId, letIn),

    /** An address that has guessed too often is believed again only if the class is already connected from it. */
    isRightCode({ given, code, address, admitted }) {
      if (given !== undefined && given !== code) wrongCodes.take(address);
      return given === code && (!wrongCodes.isSpent(address) || admitted.some((other) => other.address === address));
    },

    /** Returns `{status, displaced}`: the connection's status, and any of the `admitted` that must make way for it. */
    judge(state, connection, admitted) {
      const identity = connection.identity();
      if (isVisitor(identity.deviceId)) return { status: 'admitted' };
      const known = deviceOf(state, identity.deviceId);
      if (known?.removed) return { status: 'removed' };
      if (!mayEnter(state, identity)) return { status: answers.has(identity.deviceId) ? 'declined' : 'waiting' };
      const others = admitted.filter((other) => other !== connection);
      const isFull = others.length >= LIMITS.connectedTablets;
      const displaced = isFull ? displacedBy(connection, others, state) : undefined;
      if (isFull && !displaced) return { status: 'full' };
      const mayRegister = known || answers.has(identity.deviceId) || newTablets.take(connection.address);
      return mayRegister ? { status: 'admitted', displaced } : { status: 'full' };
    },

    sweep() {
      wrongCodes.sweep();
      newTablets.sweep();
    },
  };
}
