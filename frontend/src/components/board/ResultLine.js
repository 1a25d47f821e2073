import { fullName } from '@scorer/core/rules/names';
import { playersOf } from '@scorer/core/session/state';
import { signed } from '../../text/format';
import { Type } from '../ui/Type';

export const Change = ({ delta, variant = 'strong' }) => (
  <Type variant={variant} color={delta < 0 ? 'danger' : 'success'}>
    {signed(delta)}
  </Type>
);

/** "Ada Abbott +13 21–17 Ben Baird −13", with the winner first. */
export function ResultLine({ state, result, ...props }) {
  const [a, b] = playersOf(state, result);
  const sides = [
    { player: a, score: result.scoreA, delta: result.deltaA },
    { player: b, score: result.scoreB, delta: result.deltaB },
  ];
  const [winner, loser] = result.scoreA > result.scoreB ? sides : sides.reverse();
  return (
    <Type {...props}>
      <Type variant="strong">{fullName(winner.player)}</Type> <Change delta={winner.delta} />
      <Type variant="strong">{`  ${winner.score}–${loser.score}  `}</Type>
      {fullName(loser.player)} <Change delta={loser.delta} />
    </Type>
  );
}
