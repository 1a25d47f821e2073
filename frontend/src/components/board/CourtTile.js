import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { liveMatchOf, matchOnCourt } from '@scorer/core/session/state';
import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import { useIsLocked } from '../../stores/lock.store';
import { mayStartMatch } from '../../stores/match.actions';
import { useSessionPart, useViewBetweenTaps } from '../../stores/session.store';
import { layout, themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { distinctNames } from '../../text/distinctNames';
import { dotted } from '../../text/format';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';
import { LARGEST_FONT_SCALE, NAME_GAP, tileSizes } from './tileSizes';

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    overflow: 'hidden',
  },
  free: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.sunken },
  playing: { borderColor: colors.leading, backgroundColor: colors.navy },
  stale: { borderColor: colors.caution },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: NAME_GAP },
  upright: { flexDirection: 'column', justifyContent: 'center', gap: 0 },
}));

/** What this tile draws around its scores, none of which a tap changes. */
function tileFacts(view, courtId, locked, nameFit) {
  const { role, state, deviceId, away, connection } = view;
  const match = matchOnCourt(state, courtId);
  const { status } = state.session;
  if (!match) return { canStart: mayStartMatch(view) };
  const names = distinctNames(state.players, nameFit);
  const mine = match.deviceId === deviceId;
  const unheard = connection !== CONNECTION.live || status === 'paused';
  const warning = mine ? null : unheard ? 'last seen' : away.includes(match.deviceId) ? 'offline' : null;
  return {
    matchId: match.id,
    nameA: names.get(match.playerAId),
    nameB: names.get(match.playerBId),
    mine,
    warning,
    tappable: mine || (role === 'host' && !locked),
  };
}

/** All that a tap redraws. */
function Score({ matchId, side, fullSize }) {
  const [own, other] = side === 'A' ? ['scoreA', 'scoreB'] : ['scoreB', 'scoreA'];
  const score = useSessionPart((state) => liveMatchOf(state, matchId)?.[own]);
  const isLeading = useSessionPart((state) => {
    const match = liveMatchOf(state, matchId);
    return match?.[own] > match?.[other];
  });
  // Three digits take the room of two, and leave the name whole.
  const size = score > 99 ? Math.floor((fullSize * 2) / 3) : fullSize;
  return (
    <Type
      variant="figure"
      color={isLeading ? 'leading' : 'onNavy'}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.1 }}
    >
      {score}
    </Type>
  );
}

function Side({ name, matchId, side, upright, nameSize, scoreSize }) {
  const styles = useStyles();
  return (
    <View style={[styles.side, upright && styles.upright]}>
      <Type
        variant="strong"
        color="onNavy"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        style={{ flexShrink: 1, maxWidth: '100%', fontSize: nameSize, lineHeight: nameSize * 1.25 }}
      >
        {name}
      </Type>
      <Score matchId={matchId} side={side} fullSize={scoreSize} />
    </View>
  );
}

export const CourtTile = memo(function CourtTile({ courtId, number, width, height, onPress }) {
  const styles = useStyles();
  const locked = useIsLocked();
  const { padding, nameRoom, ...sideSizes } = tileSizes(width, height, PixelRatio.getFontScale());
  const { matchId, nameA, nameB, mine, warning, tappable, canStart } = useViewBetweenTaps((view) =>
    tileFacts(view, courtId, locked, { room: nameRoom, brief: width <= 260 }),
  );
  const note = warning ?? (mine ? 'yours' : null);
  const Tile = tappable || canStart ? Touchable : View;
  const narrow = width < 175;
  return (
    <Tile
      testID={`court-${number}`}
      role={Tile === View ? 'group' : 'button'}
      onPress={() => onPress({ courtId, matchId, mine })}
      style={[
        styles.tile,
        { paddingHorizontal: padding },
        matchId ? styles.playing : styles.free,
        warning && styles.stale,
      ]}
    >
      <Type
        variant="label"
        color={warning ? 'caution' : matchId ? 'onNavyMuted' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        style={narrow && { letterSpacing: 0 }}
      >
        {dotted(width < (note ? 150 : 100) ? `C${number}` : `Court ${number}`, note)}
      </Type>
      {matchId ? (
        <>
          <Side name={nameA} matchId={matchId} side="A" {...sideSizes} />
          <Side name={nameB} matchId={matchId} side="B" {...sideSizes} />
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
