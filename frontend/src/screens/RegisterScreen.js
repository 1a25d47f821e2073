import { fullName } from '@scorer/core/rules/names';
import { courtOf, playersByName } from '@scorer/core/session/state';
import { useCallback } from 'react';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { Problem } from '../components/ui/Banner';
import { ChoiceGrid } from '../components/ui/ChoiceGrid';
import { Header } from '../components/ui/Header';
import { Pill } from '../components/ui/Pill';
import { Screen, Scroller } from '../components/ui/Screen';
import { Type } from '../components/ui/Type';
import { useAction } from '../hooks/useAction';
import { toBoard } from '../navigation/moves';
import { setAbsent } from '../stores/roster.actions';
import { currentState, useStateBetweenTaps } from '../stores/session.store';

function choiceOf(state, player) {
  const court = courtOf(state, player.currentCourtId);
  const standing = player.isAbsent ? 'Absent' : 'Present';
  return {
    id: player.id,
    title: fullName(player),
    note: court ? `On court ${court.number}` : standing,
    disabled: Boolean(court),
    isMarked: player.isAbsent,
    testID: 'register-row',
  };
}

export function RegisterScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const { run, problem } = useAction();
  const toggle = useCallback((id) => run(() => setAbsent(id, !currentState().absent.includes(id))), [run]);
  const players = playersByName(state);
  const absent = players.filter(({ isAbsent }) => isAbsent).length;
  const pills = (
    <>
      <Pill tone="success" label={`${players.length - absent} present`} />
      <Pill tone="warning" label={`${absent} absent`} />
    </>
  );
  return (
    <Screen>
      <Header
        label={`Register · Lesson ${state.session.lesson}`}
        title={state.session.name}
        pills={pills}
        back={toBoard(navigation)}
      />
      <Scroller>
        <Type color="muted">Tap whoever is absent. They keep their points, and cannot be chosen in this lesson.</Type>
        <ChoiceGrid choices={players.map((player) => choiceOf(state, player))} onChoose={toggle} />
      </Scroller>
      <ConnectionBanners />
      <Problem message={problem} />
    </Screen>
  );
}
