import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { drawRefusal } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { previewResult } from '@scorer/core/session/preview';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { submitResult } from '../../stores/match.actions';
import { explain } from '../../stores/outcome';
import { useStateBetweenTaps } from '../../stores/session.store';
import { layout, themedStyles } from '../../styles/theme';
import { READING_WIDTH } from '../../styles/tokens';
import { Change } from '../board/ResultLine';
import { Banner, Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useCardStyles } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

/** Submit appears where End match was, so the second half of a double tap must not press it. */
const DOUBLE_TAP_MS = 400;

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

/** The confirmation of a result. The points change follows the ranks for as long as it is open. */
export function ResultSheet({ match, players: [a, b], onClose }) {
  const styles = useStyles();
  const { divided } = useCardStyles();
  const { bottom, top } = useSafeAreaInsets();
  const state = useStateBetweenTaps();
  const { run, problem } = useAction();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const draw = explain(drawRefusal(match));
  const { deltaA, deltaB } = draw ? {} : previewResult(state, match, [a, b]);
  const { winningScore } = state.session;
  const sides = [
    { player: a, score: match.scoreA, delta: deltaA },
    { player: b, score: match.scoreB, delta: deltaB },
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
              <View style={styles.change}>{!draw && <Change variant="figure" delta={delta} />}</View>
            </Row>
          ))}
          {draw && <Banner tone="warning" title={draw} />}
          {!draw && Math.max(match.scoreA, match.scoreB) < winningScore && (
            <Banner title={`Nobody has reached ${winningScore}`} detail="You can still submit this score." />
          )}
          <Problem message={problem} />
          <Row>
            <Button grow large label="Keep playing" onPress={onClose} />
            <Button
              grow
              large
              kind="primary"
              label="Submit"
              disabled={Boolean(draw) || !armed}
              onPress={() => run(() => submitResult(match.id))}
            />
          </Row>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
