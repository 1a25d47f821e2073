import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SessionRow } from '../components/home/SessionRow';
import { Banner, Problem } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Row } from '../components/ui/Stack';
import { Type } from '../components/ui/Type';
import { useAction } from '../hooks/useAction';
import { useDialog } from '../hooks/useDialog';
import { useEntering } from '../hooks/useEntering';
import { fetchTeacherCode } from '../navigation/teacherScreens';
import { createSession, refreshLibrary, useLibrary } from '../stores/library.store';
import { chooseSaveFile } from '../stores/opening.actions';
import { done } from '../stores/outcome';
import { sampleClassCommands } from '../stores/sampleClass';
import { NOTICES } from '../text/connection';
import { day } from '../text/format';

export function HomeScreen({ navigation }) {
  const { entries, problem: listProblem } = useLibrary();
  const { run, busy, problem } = useAction();
  const [dialog, open] = useDialog();
  const { enter, enterSaved } = useEntering(open);
  const create = (name, commands) => run(() => enter(() => createSession(name, commands)));
  const saveFailure = entries?.find((entry) => entry.saveFailure)?.saveFailure;
  useFocusEffect(
    useCallback(() => {
      refreshLibrary();
      fetchTeacherCode();
    }, []),
  );

  return (
    <Screen narrow>
      <Scroller>
        <Header label="A match ladder for PE lessons" title="Classroom Scorer" />
        <Row wrap>
          <Button
            grow
            large
            kind="primary"
            icon="add"
            label="New session"
            onPress={() => create(`PE, ${day(Date.now())}`)}
          />
          <Button grow large icon="join" label="Join session" onPress={() => navigation.navigate('Join')} />
        </Row>
        <Row wrap>
          <Button
            grow
            icon="ranking"
            label="Try a sample class"
            onPress={() => create('Sample class', sampleClassCommands())}
          />
          <Button
            grow
            icon="file"
            label="Open a save file"
            disabled={busy}
            onPress={() => run(() => enterSaved(chooseSaveFile))}
          />
          <Button grow icon="help" label="Tutorial" onPress={() => navigation.navigate('Tutorial')} />
        </Row>
        {saveFailure && <Banner {...NOTICES[saveFailure]} />}
        <Problem message={problem ?? listProblem} />
        {entries?.length === 0 && (
          <EmptyState
            icon="players"
            title="No class yet – create one"
            detail="Teachers start with New session. Pupils join with the teacher’s code."
          />
        )}
        {entries?.length > 0 && <Type variant="heading">Saved sessions</Type>}
        {entries?.map((entry) => (
          <SessionRow
            key={entry.place.role + entry.place.sessionId}
            entry={entry}
            open={open}
            onEnter={() => run(() => enter(() => done(entry.place), entry.place))}
          />
        ))}
      </Scroller>
      {dialog}
    </Screen>
  );
}
