import { useAction } from '../../hooks/useAction';
import { goToSession } from '../../navigation/moves';
import { HOME_HUB } from '../../stores/device';
import { prepareToJoin } from '../../stores/join.actions';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { Type } from '../ui/Type';

const WHAT_TO_TRY = [
  'Be on the same Wi-Fi as the teacher.',
  'Allow Local Network for this app in Settings.',
  'Turn mobile data off.',
  'Or scan the teacher’s QR code with the camera, or type the address shown under it.',
].join('\n');

export function NearbySessions({ hubs, onSearchAgain }) {
  const { run, problem } = useAction();
  const join = (session) =>
    run(
      () => prepareToJoin(session),
      ({ value: place }) => goToSession(place),
    );
  const sessions = hubs.flatMap((hub) => hub.sessions ?? []);
  return (
    <Card title="On this network" aside={!HOME_HUB && <Button label="Search again" onPress={onSearchAgain} />}>
      {sessions.length === 0 && (
        <Type color="muted">{HOME_HUB ? 'No session has started yet.' : `No session found yet.\n${WHAT_TO_TRY}`}</Type>
      )}
      {sessions.map((session) => (
        <ListCard
          key={session.origin + session.id}
          testID="nearby-session"
          title={session.name}
          detail="Ask the teacher to let this tablet in"
          onPress={() => join(session)}
        />
      ))}
      <Problem message={problem} />
    </Card>
  );
}
