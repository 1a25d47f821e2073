import { matchesLeft } from '@scorer/core/rules/eligibility';
import { courtOf, rankings } from '@scorer/core/session/state';
import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStateBetweenTaps } from '../../stores/session.store';
import { layout, themedStyles } from '../../styles/theme';
import { distinctNames } from '../../text/distinctNames';
import { dotted } from '../../text/format';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Type } from '../ui/Type';
import { PoolChooser } from './PoolChooser';

const useStyles = themedStyles(({ colors, scaled }) => {
  const column = (width) => ({ minWidth: scaled(width), textAlign: 'right', fontVariant: ['tabular-nums'] });
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    ruled: { minHeight: scaled(38), borderTopWidth: 1, borderTopColor: colors.border },
    name: { flex: 1, minWidth: 0, marginLeft: 4 },
    nameAndCourt: { flexWrap: 'wrap', rowGap: 0, paddingVertical: 3 },
    rank: column(22),
    points: column(48),
    played: column(52),
    left: column(32),
    tight: { letterSpacing: 0 },
  };
});

const RankingRow = memo(function RankingRow({ rank, name, court, isAbsent, points, played, left }) {
  const styles = useStyles();
  const spoken = dotted(
    `Rank ${rank}`,
    name,
    `${points} points`,
    `${played} played`,
    left !== null && `${left} left`,
    court && `on court ${court}`,
    isAbsent && 'absent',
  );
  return (
    <View testID="ranking-row" role="listitem" accessible aria-label={spoken} style={[styles.row, styles.ruled]}>
      <Type style={styles.rank}>{rank}</Type>
      <View style={[styles.row, styles.name, styles.nameAndCourt]}>
        <Type color={isAbsent ? 'muted' : 'text'} style={layout.shrink}>
          {name}
        </Type>
        {isAbsent && <Pill tone="warning" label="Absent" />}
        {court ? <Pill label={`C${court}`} /> : null}
      </View>
      <Type variant="strong" style={styles.points}>
        {points}
      </Type>
      <Type style={styles.played}>{played}</Type>
      {left !== null && <Type style={styles.left}>{left}</Type>}
    </View>
  );
});

export function RankingCard({ fill }) {
  const styles = useStyles();
  const state = useStateBetweenTaps();
  const [chosenId, choose] = useState();
  const names = distinctNames(state.players);
  const pools = rankings(state);
  const pool = pools.find(({ id }) => id === chosenId) ?? pools.find(({ players }) => players.length > 0) ?? pools[0];
  const headings = {
    rank: '#',
    name: 'Name',
    points: 'Points',
    played: 'Played',
    ...(state.session.matchCap && { left: 'Left' }),
  };
  const Rows = fill ? ScrollView : View;
  return (
    <Card title={pools.length === 1 && 'Ranking'} style={fill && layout.fill}>
      {pools.length > 1 && <PoolChooser pools={pools} pool={pool} onChoose={choose} />}
      <View aria-hidden style={styles.row}>
        {Object.entries(headings).map(([column, heading]) => (
          <Type key={column} variant="label" color="muted" style={[styles[column], styles.tight]}>
            {heading}
          </Type>
        ))}
      </View>
      {pool.players.length === 0 && <Type color="muted">Nobody is in this pool.</Type>}
      <Rows role="list" aria-label="Ranking" tabIndex={fill ? 0 : undefined}>
        {pool.players.map((player) => (
          <RankingRow
            key={player.id}
            rank={player.rank}
            name={names.get(player.id)}
            court={courtOf(state, player.currentCourtId)?.number}
            isAbsent={player.isAbsent}
            points={player.points}
            played={player.matchesPlayed}
            left={matchesLeft(player, state.session)}
          />
        ))}
      </Rows>
    </Card>
  );
}
