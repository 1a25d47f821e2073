import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { fullName } from '@scorer/core/rules/names';
import { matchOnCourt, playersOf } from '@scorer/core/session/state';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsLocked } from '../../stores/lock.store';
import { mayStartMatch } from '../../stores/match.actions';
import { useView } from '../../stores/session.store';
import { layout, themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { dotted, shortName } from '../../text/format';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    overflow: 'hidden',
  },
  free: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.sunken },
  playing: { borderColor: colors.leading, backgroundColor: colors.navy },
  stale: { borderColor: colors.caution },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  upright: { flexDirection: 'column', justifyContent: 'center', gap: 0 },
}));

/** Only what this tile draws, so that a tap on another court redraws nothing here. */
function tileFacts(view, courtId, locked) {
  const { role, state, deviceId, away, connection } = view;
  const match = matchOnCourt(state, courtId);
  const { status } = state.session;
  if (!match) return { canStart: mayStartMatch(view) };
  const [a, b] = playersOf(state, match);
  const mine = match.deviceId === deviceId;
  const unheard = connection !== CONNECTION.live || status === 'paused';
  const warning = mine ? null : unheard ? 'last seen' : away.includes(match.deviceId) ? 'offline' : null;
  return {
    matchId: match.id,
    scoreA: match.scoreA,
    scoreB: match.scoreB,
    a,
    b,
    mine,
    warning,
    tappable: mine || (role === 'host' && !locked),
  };
}

const Side = memo(function Side({ player, score, leading, width, height }) {
  const styles = useStyles();
  const upright = width < 125 && height > width;
  const size = Math.round(
    Math.min(upright ? (height - 70) / 2.4 : (height - 30) / 2.3, width / (upright ? 2.6 : 4.6), 84),
  );
  const nameSize = Math.round(Math.min(24, Math.max(13, Math.min(width / 12, height / 6))));
  return (
    <View style={[styles.side, upright && styles.upright]}>
      <Type
        variant="strong"
        color="onNavy"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={{ flexShrink: 1, maxWidth: '100%', fontSize: nameSize, lineHeight: nameSize * 1.25 }}
      >
        {width > 260 ? fullName(player) : shortName(player)}
      </Type>
      <Type
        variant="figure"
        color={leading ? 'leading' : 'onNavy'}
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.1 }}
      >
        {score}
      </Type>
    </View>
  );
});

export const CourtTile = memo(function CourtTile({ courtId, number, width, height, onPress }) {
  const styles = useStyles();
  const locked = useIsLocked();
  const { matchId, scoreA, scoreB, a, b, mine, warning, tappable, canStart } = useView((view) =>
    tileFacts(view, courtId, locked),
  );
  const note = warning ?? (mine ? 'yours' : null);
  const Tile = tappable || canStart ? Touchable : View;
  const narrow = width < 175;
  return (
    <Tile
      testID={`court-${number}`}
      role={Tile === View ? 'group' : 'button'}
      onPress={() => onPress({ courtId, matchId, mine })}
      style={[styles.tile, matchId ? styles.playing : styles.free, warning && styles.stale]}
    >
      <Type
        variant="label"
        color={warning ? 'caution' : matchId ? 'onNavyMuted' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={narrow && { letterSpacing: 0 }}
      >
        {dotted(width < (note ? 150 : 100) ? `C${number}` : `Court ${number}`, note)}
      </Type>
      {matchId ? (
        <>
          <Side player={a} score={scoreA} leading={scoreA > scoreB} width={width} height={height} />
          <Side player={b} score={scoreB} leading={scoreB > scoreA} width={width} height={height} />
        </>
      ) : (
        <View style={[layout.fill, layout.centred]}>
          <Type variant={narrow ? 'tag' : 'strong'} color={canStart ? 'info' : 'muted'} centre>
            {canStart ? 'Free · play here' : 'Free'}
          </Type>
        </View>
      )}
    </Tile>
  );
});
