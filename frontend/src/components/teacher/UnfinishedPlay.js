import { drawRefusal } from '@scorer/core/rules/eligibility';
import { courtOf } from '@scorer/core/session/state';
import { useSessionPart, useStateBetweenTaps, useView } from '../../stores/session.store';
import { matchLine } from '../../text/labels';
import { Banner } from '../ui/Banner';
import { Segments } from '../ui/Segments';

const WAYS = [
  { value: false, label: 'End without a result' },
  { value: true, label: 'Count as they stand' },
];

/** What ending the lesson now would cut short, with the choice of whether the matches in play count. */
export function UnfinishedPlay({ countsMatches, onChange }) {
  const state = useStateBetweenTaps();
  const live = useSessionPart((current) => current.live);
  const online = useView((view) => view.online);
  const offline = state.devices.filter(({ id, removed }) => !removed && !online.includes(id));
  const withLeader = live.filter((match) => !drawRefusal(match));
  const [counted, dropped] = countsMatches ? [withLeader, live.filter(drawRefusal)] : [[], live];
  const linesOf = (matches) =>
    matches.map((match) => `Court ${courtOf(state, match.courtId).number}: ${matchLine(state, match)}`).join('\n');
  return (
    <>
      {withLeader.length > 0 && (
        <Segments label="Matches in play" options={WAYS} value={countsMatches} onChange={onChange} />
      )}
      {counted.length > 0 && (
        <Banner tone="success" title="These matches will count as they stand" detail={linesOf(counted)} />
      )}
      {dropped.length > 0 && (
        <Banner
          tone="warning"
          title={`These matches ${countsMatches ? 'are level, and ' : ''}will end without a result`}
          detail={linesOf(dropped)}
        />
      )}
      {offline.length > 0 && (
        <Banner
          tone="warning"
          icon="offline"
          title={`Offline: ${offline.map(({ name }) => name).join(', ')}`}
          detail="Any results that they hold are listed for you when they reconnect."
        />
      )}
      {state.session.status === 'paused' && (
        <Banner
          tone="warning"
          title="Sharing is paused"
          detail="Any results played during the pause are still on their tablets. Resume first to count them."
        />
      )}
    </>
  );
}
