import { useState } from 'react';
import { useDialog } from '../../hooks/useDialog';
import { earlierDayOfPlay } from '../../stores/lesson.actions';
import { mayStartMatch } from '../../stores/match.actions';
import { useStateBetweenTaps, useView } from '../../stores/session.store';
import { day } from '../../text/format';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { NextLessonDialog } from './NextLessonDialog';

/** Shown in a session that is opened on a later day. */
export function NextLessonOffer() {
  const state = useStateBetweenTaps();
  const isPlayable = useView(mayStartMatch);
  const [dialog, open] = useDialog();
  const [declinedFor, setDeclinedFor] = useState(null);
  const date = isPlayable ? earlierDayOfPlay(state) : null;
  const { lesson } = state.session;
  return (
    <>
      {date !== null && date !== declinedFor && (
        <Banner title="Is this a new lesson?" detail={`Lesson ${lesson} was last played on ${day(date)}.`}>
          <Button label="Not now" onPress={() => setDeclinedFor(date)} />
          <Button kind="primary" label={`Start lesson ${lesson + 1}`} onPress={() => open(NextLessonDialog)} />
        </Banner>
      )}
      {dialog}
    </>
  );
}
