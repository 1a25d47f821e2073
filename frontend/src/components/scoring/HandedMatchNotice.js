import { fullName } from '@scorer/core/rules/names';
import { courtOf, liveMatchOf, playersOf } from '@scorer/core/session/state';
import { useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationRef } from '../../navigation/moves';
import { keepKnown, markKnown, useHandOvers } from '../../stores/handOvers.store';
import { ownLiveMatches, ownMatch } from '../../stores/match.actions';
import { currentView, useStateBetweenTaps, useView } from '../../stores/session.store';
import { themedStyles } from '../../styles/theme';
import { RADIUS, READING_WIDTH } from '../../styles/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const useStyles = themedStyles(({ colors, gap }) => ({
  layer: { position: 'absolute', left: 0, right: 0, padding: gap, alignItems: 'center', pointerEvents: 'box-none' },
  notice: {
    width: '100%',
    maxWidth: READING_WIDTH,
    borderRadius: RADIUS.control + 2,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));

/** A match that is being scored stays on the screen, with the new one beside it. */
function openMatch(matchId) {
  const { name, params } = navigationRef.getCurrentRoute();
  const onShow = name === 'Scoring' ? [params.matchId, params.secondMatchId] : [];
  const staying = onShow.find((id) => ownMatch(currentView(), id));
  navigationRef.navigate('Scoring', staying ? { matchId: staying, secondMatchId: matchId } : { matchId });
}

function Notice({ matchId }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const state = useStateBetweenTaps();
  const match = liveMatchOf(state, matchId);
  if (!match) return null;
  return (
    <View style={[styles.layer, { top }]}>
      <View style={styles.notice}>
        <Banner
          icon="tablet"
          title={`Court ${courtOf(state, match.courtId).number} is now scored on this tablet`}
          detail={playersOf(state, match).map(fullName).join(' against ')}
        >
          <Button label="Later" onPress={() => markKnown(matchId)} />
          <Button kind="primary" label="Score it" onPress={() => openMatch(matchId)} />
        </Banner>
      </View>
    </View>
  );
}

/** Tells a guest, over any screen of the session, that it has been handed a match. It moves nothing beneath it. */
export function HandedMatchNotice() {
  const matchIds = useView((view) => (view.role === 'guest' ? ownLiveMatches(view).map(({ id }) => id) : []));
  const [matchIdsAtOpening] = useState(matchIds);
  useLayoutEffect(() => matchIdsAtOpening.forEach(markKnown), [matchIdsAtOpening]);
  useEffect(() => keepKnown(matchIds), [matchIds]);
  const news = useHandOvers(({ known }) => matchIds.find((id) => !known.includes(id)));
  return news ? <Notice matchId={news} /> : null;
}
