import { groupsOfListed } from '@scorer/core/session/listedResults';
import { countedResults } from '@scorer/core/session/state';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { ListedGroup } from '../components/teacher/ListedGroup';
import { ListedResult } from '../components/teacher/ListedResult';
import { RecordedResult } from '../components/teacher/RecordedResult';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Pill } from '../components/ui/Pill';
import { Screen, useScreenStyles } from '../components/ui/Screen';
import { Stack } from '../components/ui/Stack';
import { useDialog } from '../hooks/useDialog';
import { toBoard } from '../navigation/moves';
import { useStateBetweenTaps } from '../stores/session.store';
import { plural } from '../text/format';

export function ResultsScreen({ navigation }) {
  const { scrolled } = useScreenStyles();
  const state = useStateBetweenTaps();
  const [dialog, open] = useDialog();
  const [refused, counted] = [state.refused, countedResults(state)];
  const groups = useMemo(() => groupsOfListed(state), [state]);
  const pills = (
    <>
      <Pill label={plural(counted.length, 'result')} />
      {refused.length > 0 && <Pill tone="warning" label={`${refused.length} to check`} />}
    </>
  );
  return (
    <Screen narrow>
      <Header label="Result Editor" title={state.session.name} pills={pills} back={toBoard(navigation)} />
      <ConnectionBanners />
      <FlatList
        data={[...refused, ...state.history.filter((entry) => !entry.player).reverse()]}
        keyExtractor={(item) => (item.reason ? `refused ${item.submissionId}` : item.id)}
        contentContainerStyle={scrolled}
        renderItem={({ item }) =>
          item.reason ? (
            <ListedResult state={state} result={item} open={open} />
          ) : (
            <RecordedResult state={state} result={item} open={open} />
          )
        }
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
      {dialog}
    </Screen>
  );
}
