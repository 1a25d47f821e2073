import { distinctNames } from '../../text/distinctNames';
import { signed } from '../../text/format';
import { Type } from '../ui/Type';

export const Change = ({ delta, variant = 'strong' }) => (
  <Type variant={variant} color={delta < 0 ? 'danger' : 'success'}>
    {signed(delta)}
  </Type>
);

/** "Ada Abbott +13 21–17 Ben Baird −13", with the winner first. Each name is kept within `nameRoom` ems, if given. */
export function ResultLine({ state, result, nameRoom, ...props }) {
  const names = distinctNames(state.players, { room: nameRoom });
  const sides = [
    { name: names.get(result.playerAId), score: result.scoreA, delta: result.deltaA },
    { name: names.get(result.playerBId), score: result.scoreB, delta: result.deltaB },
  ];
  const [winner, loser] = result.scoreA > result.scoreB ? sides : sides.reverse();
  return (
    <Type {...props}>
      <Type variant="strong">{winner.name}</Type> <Change delta={winner.delta} />
      <Type variant="strong">{`  ${winner.score}–${loser.score}  `}</Type>
      {loser.name} <Change delta={loser.delta} />
    </Type>
  );
}
