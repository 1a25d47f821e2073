import { groupsOfListed } from '@scorer/core/session/listedResults';
import { countedResults } from '@scorer/core/session/state';
import { useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { ListedGroup } from '../components/teacher/ListedGroup';
import { ListedResult } from '../components/teacher/ListedResult';
import { RecordedResult } from '../components/teacher/RecordedResult';
import { ResultFilter } from '../components/teacher/ResultFilter';
import { useSteadyResults } from '../components/teacher/useSteadyResults';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Pill } from '../components/ui/Pill';
import { Screen, useScreenStyles } from '../components/ui/Screen';
import { Stack } from '../components/ui/Stack';
import { Type } from '../components/ui/Type';
import { useDialog } from '../hooks/useDialog';
import { toBoard } from '../navigation/moves';
import { useStateBetweenTaps } from '../stores/session.store';
import { plural } from '../text/format';

/** The newest first, with a `{heading}` before each lesson's. */
function headedByLesson(results) {
  const ordered = [...results].sort((a, b) => a.lesson - b.lesson || a.endedAt - b.endedAt).reverse();
  return ordered.flatMap((result, place) =>
    result.lesson === ordered[place - 1]?.lesson ? [result] : [{ heading: `Lesson ${result.lesson}` }, result],
  );
}

export function ResultsScreen({ navigation }) {
  const { scrolled } = useScreenStyles();
  const state = useStateBetweenTaps();
  const [dialog, open] = useDialog();
  const [playerId, setPlayerId] = useState(null);
  const { listed, recorded, newCount, showNew } = useSteadyResults(state, playerId);
  const groups = useMemo(() => groupsOfListed({ ...state, refused: listed }), [state, listed]);
  const rows = useMemo(() => [...listed, ...headedByLesson(recorded)], [listed, recorded]);
  const list = useRef(null);

  function showFromTop(id) {
    setPlayerId(id);
    showNew();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item }) {
    if (item.heading) return <Type variant="heading">{item.heading}</Type>;
    const Result = item.reason ? ListedResult : RecordedResult;
    return <Result state={state} result={item} open={open} />;
  }

  const pills = (
    <>
      <Pill label={plural(countedResults(state).length, 'result')} />
      {state.refused.length > 0 && <Pill tone="warning" label={`${state.refused.length} to check`} />}
    </>
  );
  return (
    <Screen narrow>
      <Header label="Result Editor" title={state.session.name} pills={pills} back={toBoard(navigation)} />
      <ResultFilter state={state} playerId={playerId} onChoose={showFromTop} open={open}>
        {newCount > 0 && <Button kind="primary" label={`Show ${newCount} new`} onPress={() => showFromTop(playerId)} />}
      </ResultFilter>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={(item) => item.heading ?? (item.reason ? `refused ${item.submissionId}` : item.id)}
        contentContainerStyle={scrolled}
        renderItem={renderRow}
        ListHeaderComponent={
          groups.length > 0 && (
            <Stack>
              {groups.map((group) => (
                <ListedGroup key={group.key} state={state} group={group} open={open} />
              ))}
            </Stack>
          )
        }
        ListEmptyComponent={
          <EmptyState icon="results" title="No results yet" detail="Each match appears here once it is submitted." />
        }
      />
      <ConnectionBanners />
      {dialog}
    </Screen>
  );
}
