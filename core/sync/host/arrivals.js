import { admissionTokenFor, deviceIdOf, isVisitor } from '../../ids.js';
import { TEACHER } from '../../session/state.js';
import { createAdmission } from './admission.js';

/**
 * Answers each guest's `join`, and answers it afresh when the teacher's decisions change. `onAnswered(connection, join)` is
 * called for one that may now hand in results. If it is admitted for the first time, its `join` comes too, for that
 * asks to catch up. One that is admitted again asks by itself.
 */
export function createArrivals({ key, authority, outbox, connections, onAnswered }, env) {
  const admission = createAdmission(env);
  const joins = new WeakMap();
  const admitted = () => connections.all().filter((connection) => connection.status() === 'admitted');

  function tell(connection, status) {
    const { deviceId, hasToken } = connection.identity();
    connection.setStatus(status);
    outbox.afterBroadcast(() => {
      const { now, resumedFrom } = authority.timeline;
      const admissionToken = status === 'admitted' && !hasToken ? admissionTokenFor(key, deviceId) : null;
      connection.send({ type: 'admission', status, now: now(), resumedFrom, admissionToken });
    });
  }

  function consider(connection) {
    const before = connection.status();
    if (['closed', 'otherTab', 'olderHost'].includes(before) || !connection.identity()) return;
    const { status, displaced } = admission.judge(authority.state(), connection, admitted());
    if (status === before) return;
    if (displaced) tell(displaced, 'full');
    if (status === 'admitted' && !isVisitor(connection.deviceId())) {
      const connectedIds = admitted().map((other) => other.deviceId());
      authority.judge(
        [{ type: 'deviceAdmitted', payload: { deviceId: connection.deviceId(), connectedIds } }],
        TEACHER,
      );
    }
    tell(connection, status);
    if (status === 'removed') onAnswered(connection, null);
    if (status !== 'admitted') return;
    onAnswered(connection, joins.get(connection));
    joins.delete(connection);
  }

  /** A tablet has one connection. An older one is a dead socket, or else an older tab, which must stop. */
  function replaceOlder(connection) {
    const { deviceId, instanceId } = connection.identity();
    for (const other of connections.all()) {
      if (other === connection || other.deviceId() !== deviceId) continue;
      if (other.identity().instanceId === instanceId) connections.close(other);
      else tell(other, 'otherTab');
    }
  }

  function onJoin(connection, join) {
    const deviceId = join.provenId ?? (join.key && deviceIdOf(join.key));
    if (!deviceId || connection.identity()) return connections.close(connection);
    const { code } = authority.localState();
    const hasCode = admission.isRightCode({
      given: join.code,
      code,
      address: connection.address,
      admitted: admitted(),
    });
    connection.identify({ deviceId, instanceId: join.instanceId, hasToken: Boolean(join.provenId), hasCode });
    joins.set(connection, join);
    replaceOlder(connection);
    if (join.provenId) authority.timeline.keepUpWith(join.time);
    if (join.held?.epoch > authority.state().epoch) tell(connection, 'olderHost');
    else consider(connection);
  }

  const reconsider = (deviceId) =>
    connections.all().forEach((connection) => connection.deviceId() === deviceId && consider(connection));

  return {
    ...{ onJoin, consider, reconsider, sweep: admission.sweep },
    answerRequest(deviceId, letIn) {
      admission.answerRequest(deviceId, letIn);
      reconsider(deviceId);
    },
  };
}
