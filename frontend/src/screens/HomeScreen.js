import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SessionRow } from '../components/home/SessionRow';
import { Problem } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Row } from '../components/ui/Stack';
import { Type } from '../components/ui/Type';
import { useAction } from '../hooks/useAction';
import { useDialog } from '../hooks/useDialog';
import { goToSession } from '../navigation/moves';
import { fetchTeacherCode } from '../navigation/teacherScreens';
import { chooseSaveFile, createSession, openSaveFile, refreshLibrary, useLibrary } from '../stores/library.store';
import { done } from '../stores/outcome';
import { sampleClassCommands } from '../stores/sampleClass';
import { day } from '../text/format';

const REPLACING = {
  different:
    'This tablet’s copy and the file have each changed in their own way. If you open the file, the results that it lacks are listed for you to count, and other changes since are lost.',
  damaged: 'This tablet holds a copy of this session that cannot be opened. The file will replace it.',
};

const enter = ({ value: place }) => place && goToSession(place);

export function HomeScreen({ navigation }) {
  const { entries, problem: listProblem } = useLibrary();
  const { run, problem } = useAction();
  const [dialog, open] = useDialog();
  useFocusEffect(
    useCallback(() => {
      refreshLibrary();
      fetchTeacherCode();
    }, []),
  );

  /** The value is the place of the session that was opened, or null if the user cancelled or is being asked. */
  async function openFile() {
    const chosen = await chooseSaveFile();
    if (!chosen.value) return chosen;
    const { file, replaces } = chosen.value;
    if (!REPLACING[replaces]) return openSaveFile(file);
    open(Dialog, {
      title: `Replace ${file.state.session.name}?`,
      message: REPLACING[replaces],
      confirm: { label: 'Open the file', kind: 'danger', run: () => openSaveFile(file), onAccepted: enter },
    });
    return done();
  }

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
            onPress={() => run(() => createSession(`PE, ${day(Date.now())}`), enter)}
          />
          <Button grow large icon="join" label="Join session" onPress={() => navigation.navigate('Join')} />
        </Row>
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
          <SessionRow key={entry.place.role + entry.place.sessionId} entry={entry} open={open} />
        ))}
        <Row wrap>
          <Button
            grow
            icon="ranking"
            label="Try a sample class"
            onPress={() => run(() => createSession('Sample class', sampleClassCommands()), enter)}
          />
          <Button grow icon="file" label="Open a save file" onPress={() => run(openFile, enter)} />
          <Button grow icon="help" label="Tutorial" onPress={() => navigation.navigate('Tutorial')} />
        </Row>
      </Scroller>
      {dialog}
    </Screen>
  );
}
