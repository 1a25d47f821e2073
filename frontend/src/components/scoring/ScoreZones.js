import { fullName } from '@scorer/core/rules/names';
import { layout } from '../../styles/theme';
import { dotted } from '../../text/format';
import { Stack } from '../ui/Stack';
import { ScoreZone } from './ScoreZone';

function noteFor(match, side, player) {
  const bonus = match[`bonus${side}`];
  const role = match.challengerId === player.id && 'Challenger';
  return dotted(role, player.rank && `Rank ${player.rank}`, bonus && `${bonus} contract ${match[`contract${side}`]}`);
}

export function ScoreZones({ match, players, inRow, gap }) {
  return (
    <Stack gap={gap} style={[layout.fill, inRow && { flexDirection: 'row' }]}>
      {['A', 'B'].map((side, index) => (
        <ScoreZone
          key={side}
          matchId={match.id}
          side={side}
          name={fullName(players[index])}
          note={noteFor(match, side, players[index])}
          isStopped={match.isStopped}
        />
      ))}
    </Stack>
  );
}
