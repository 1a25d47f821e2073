import { fullName } from '@scorer/core/rules/names';
import { contractBonus } from '@scorer/core/rules/points';
import { useState } from 'react';
import { dotted, signed } from '../../text/format';
import { readNumber } from '../../text/numbers';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Segments } from '../ui/Segments';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';
import { leftNote } from './choices';

const BONUS_OPTIONS = [
  { value: 'offensive', label: 'Offensive' },
  { value: 'defensive', label: 'Defensive' },
];
const NO_BET = { bonus: 'defensive', text: '' };

/** The bonuses and contracts of a Bonus race. They are kept by player, so choosing a court or a player again loses none. */
export function useBets({ mode, winningScore }) {
  const [bets, setBets] = useState({});
  const [tried, setTried] = useState(false);
  const betOf = (player) => bets[player.id] ?? NO_BET;
  const contractOf = (player) => readNumber(betOf(player).text, { min: 1, max: winningScore });
  const areNeeded = mode === 'bonusRace';
  return {
    areNeeded,
    betOf,
    change: (player, bet) => setBets({ ...bets, [player.id]: bet }),
    errorOf: (player) => (tried || betOf(player).text !== '') && contractOf(player).error,
    /** Whether both contracts are in order. From now on, an empty one shows its error too. */
    check(players) {
      setTried(true);
      return !areNeeded || players.every((player) => !contractOf(player).error);
    },
    /** The match's bonus fields. */
    choicesOf([a, b]) {
      if (!areNeeded) return {};
      const [contractA, contractB] = [a, b].map((player) => contractOf(player).value ?? null);
      return { bonusA: betOf(a).bonus, bonusB: betOf(b).bonus, contractA, contractB };
    },
  };
}

function BonusForm({ player, session: { bonusValue, winningScore }, bets }) {
  const bet = bets.betOf(player);
  const worth = (score) => contractBonus(bet.bonus, 1, score, bonusValue);
  return (
    <>
      <Segments
        label={`Bonus for ${fullName(player)}`}
        options={BONUS_OPTIONS}
        value={bet.bonus}
        onChange={(bonus) => bets.change(player, { ...bet, bonus })}
      />
      <Field
        label={`Contract, from 1 to ${winningScore}`}
        aria-label={`Contract for ${fullName(player)}`}
        hint={`Reach this score for ${signed(worth(1))}. Missing it costs ${-worth(0) || 'nothing'}.`}
        error={bets.errorOf(player)}
        inputMode="numeric"
        value={bet.text}
        onChangeText={(text) => bets.change(player, { ...bet, text })}
      />
    </>
  );
}

/** A card for each of the two players, with their bonus and contract if the mode has them. */
export function PlayerCards({ session, players, bets }) {
  return (
    <Row wrap align="stretch">
      {players.map((player, index) => (
        <Card key={player.id} title={fullName(player)} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
          <Type color="muted">
            {dotted(`Rank ${player.rank}`, `${player.points} points`, leftNote(player, 'AB'[index], session))}
          </Type>
          {bets.areNeeded && <BonusForm player={player} session={session} bets={bets} />}
        </Card>
      ))}
    </Row>
  );
}
