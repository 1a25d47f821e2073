import { View } from 'react-native';
import { useIsLocked } from '../../stores/lock.store';
import { mayStartMatch } from '../../stores/match.actions';
import { useIsTeacher, useView } from '../../stores/session.store';
import { layout } from '../../styles/theme';
import { HandToPupilsButton, UnlockButton } from '../lock/LockButtons';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

/** The foot of the board. The buttons share one row equally, and their labels take two lines where they must. */
export function MatchButtons({ navigation }) {
  const teacher = useIsTeacher();
  const locked = useIsLocked();
  const canStart = useView(mayStartMatch);
  const lockButton = locked ? <UnlockButton /> : teacher && canStart && <HandToPupilsButton />;
  return (
    <Row gap={0.6} align="stretch">
      {lockButton && <View style={layout.grow}>{lockButton}</View>}
      <View style={layout.grow}>
        <Button grow label="Enter a result" disabled={!canStart} onPress={() => navigation.navigate('EnterResult')} />
      </View>
      <View style={layout.grow}>
        <Button
          grow
          kind="primary"
          label="New match"
          disabled={!canStart}
          onPress={() => navigation.navigate('NewMatch')}
        />
      </View>
    </Row>
  );
}
