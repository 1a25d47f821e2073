import { useWindowDimensions } from 'react-native';
import { useSessionPart } from '../../stores/session.store';
import { layout, useTheme } from '../../styles/theme';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';
import { CourtPane } from './CourtPane';
import { ScoringMessages } from './ScoringMessages';

/** Two courts, side by side or one above the other. `first` and `second` are each a CourtPane's props. */
export function TwoCourts({ first, second, onBoard }) {
  const { width, height } = useWindowDimensions();
  const { phone } = useTheme();
  const winningScore = useSessionPart(({ session }) => session.winningScore);
  const isSideBySide = width > height;
  const zonesInRow = phone || !isSideBySide;
  return (
    <Screen>
      <Row>
        <Button icon="back" label="Board" onPress={onBoard} />
        {width >= 600 && <Type variant="heading">First to {winningScore}</Type>}
        <ScoringMessages />
      </Row>
      <Stack style={[layout.fill, isSideBySide && { flexDirection: 'row' }]}>
        <CourtPane testID="first-pane" zonesInRow={zonesInRow} {...first} />
        <CourtPane testID="second-pane" zonesInRow={zonesInRow} {...second} />
      </Stack>
    </Screen>
  );
}
