import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { fullName } from '@scorer/core/rules/names';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { submitResult } from '../../stores/match.actions';
import { unforeseenProblem, useForecast } from '../../stores/results.actions';
import { useSessionPart } from '../../stores/session.store';
import { layout, themedStyles } from '../../styles/theme';
import { READING_WIDTH } from '../../styles/tokens';
import { Change } from '../board/ResultLine';
import { ResultNotes, canSubmit } from '../match/ResultNotes';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useCardStyles } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  content: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: 20 },
  change: { minWidth: 72, alignItems: 'flex-end' },
}));

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    pressBehavior="close"
    accessibilityLabel="Back to the score"
  />
);
const Ground = () => <View style={useStyles().ground} />;

/** The confirmation of a result. What it says of Submit follows the session for as long as it is open. */
export function ResultSheet({ match, players: [a, b], onClose }) {
  const styles = useStyles();
  const { divided } = useCardStyles();
  const { bottom, top } = useSafeAreaInsets();
  const winningScore = useSessionPart(({ session }) => session.winningScore);
  const { run, outcome } = useAction();
  const forecast = useForecast(match);
  useBackHandler(onClose);
  const draw = match.scoreA === match.scoreB;
  const sides = [
    { player: a, score: match.scoreA, delta: forecast.deltaA },
    { player: b, score: match.scoreB, delta: forecast.deltaB },
  ];
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={top}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <Stack testID="result-sheet" style={[styles.content, { paddingBottom: 20 + bottom }]}>
          <Type variant="title">
            {draw ? 'No winner yet' : `${fullName(match.scoreA > match.scoreB ? a : b)} wins`}
          </Type>
          {sides.map(({ player, score, delta }) => (
            <Row key={player.id} style={[divided, { paddingTop: 12 }]}>
              <Type variant="strong" style={layout.grow}>
                {fullName(player)}
              </Type>
              <Type variant="figure">{score}</Type>
              <View style={styles.change}>{delta !== null && <Change variant="figure" delta={delta} />}</View>
            </Row>
          ))}
          <ResultNotes forecast={forecast} scores={match} winningScore={winningScore} />
          <Problem message={unforeseenProblem(outcome)} />
          <Row>
            <Button grow large label="Keep playing" onPress={onClose} />
            <Button
              grow
              large
              kind="primary"
              label="Submit"
              disabled={!canSubmit(forecast)}
              onPress={() => run(() => submitResult(match.id))}
            />
          </Row>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
