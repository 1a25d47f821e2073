import { fullName } from '@scorer/core/rules/names';
import { contractBonus } from '@scorer/core/rules/points';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { beginMatch } from '../../stores/match.actions';
import { dotted, signed } from '../../text/format';
import { readNumber } from '../../text/numbers';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Segments } from '../ui/Segments';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';
import { challengesNote } from './choices';

const BONUS_OPTIONS = [
  { value: 'offensive', label: 'Offensive' },
  { value: 'defensive', label: 'Defensive' },
];

function BonusForm({ player, session: { bonusValue, winningScore }, bet, error, onChange }) {
  const worth = (score) => contractBonus(bet.bonus, 1, score, bonusValue);
  return (
    <>
      <Segments
        label={`Bonus for ${fullName(player)}`}
        options={BONUS_OPTIONS}
        value={bet.bonus}
        onChange={(bonus) => onChange({ ...bet, bonus })}
      />
      <Field
        label={`Contract, from 1 to ${winningScore}`}
        aria-label={`Contract for ${fullName(player)}`}
        hint={`Reach this score for ${signed(worth(1))}. Missing it costs ${-worth(0) || 'nothing'}.`}
        error={error}
        inputMode="numeric"
        value={bet.text}
        onChangeText={(text) => onChange({ ...bet, text })}
      />
    </>
  );
}

/** The last step of New Match: both players, their bonuses if the mode has them, and Start match. */
export function MatchSummary({ session, courtId, players, bets: kept, onBets, onStarted }) {
  const bets = players.map(({ id }) => kept[id] ?? { bonus: 'defensive', text: '' });
  const [tried, setTried] = useState(false);
  const { run, problem } = useAction();
  const racing = session.mode === 'bonusRace';
  const contracts = bets.map(({ text }) => readNumber(text, { min: 1, max: session.winningScore }));

  function start() {
    const [contractA = null, contractB = null] = contracts.map(({ value }) => value);
    const bonuses = racing && { bonusA: bets[0].bonus, bonusB: bets[1].bonus, contractA, contractB };
    const choices = { courtId, playerAId: players[0].id, playerBId: players[1].id, ...bonuses };
    setTried(true);
    run(
      () => beginMatch(choices),
      ({ value: matchId }) => onStarted(matchId),
    );
  }

  return (
    <>
      <Row wrap align="stretch">
        {players.map((player, side) => (
          <Card key={player.id} title={fullName(player)} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
            <Type color="muted">
              {dotted(`Rank ${player.rank}`, `${player.points} points`, side === 0 && challengesNote(player, session))}
            </Type>
            {racing && (
              <BonusForm
                player={player}
                session={session}
                bet={bets[side]}
                error={(tried || bets[side].text !== '') && contracts[side].error}
                onChange={(bet) => onBets({ ...kept, [player.id]: bet })}
              />
            )}
          </Card>
        ))}
      </Row>
      <Problem message={problem} />
      <Button kind="primary" large label="Start match" onPress={start} />
    </>
  );
}
