import { dateOf } from '@scorer/core/session/calendar';
import { isTyped } from '@scorer/core/session/state';
import { dotted, duration, moment } from '../../text/format';
import { courtLabel, tabletName } from '../../text/labels';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';

/** No real rally is this quick, so the score was tapped in afterwards, or made up. */
const QUICKEST_POINT_MS = 2000;

/** Where, when and how a result was recorded. */
export function ResultOrigin({ state, result }) {
  const took = result.endedAt - result.startedAt;
  const typed = isTyped(result);
  const isVeryQuick = !typed && took < (result.scoreA + result.scoreB) * QUICKEST_POINT_MS;
  return (
    <Row wrap gap={0.5}>
      <Type variant="small" color="muted">
        {dotted(
          !typed && courtLabel(result.courtNumber),
          moment(dateOf(state, result.endedAt)),
          tabletName(state, result.deviceId),
          !typed && `took ${duration(took)}`,
        )}
      </Type>
      {typed && <Pill label="Typed" />}
      {result.isEdited && <Pill label="Edited" />}
      {isVeryQuick && <Pill tone="warning" label="Very quick" />}
    </Row>
  );
}
