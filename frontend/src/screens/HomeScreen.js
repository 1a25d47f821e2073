import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { SessionRow } from '../components/home/SessionRow';
import { Problem } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Row } from '../components/ui/Stack';
import { Type } from '../components/ui/Type';
import { useDialog } from '../hooks/useDialog';
import { goToSession } from '../navigation/moves';
import { fetchTeacherCode } from '../navigation/teacherScreens';
import { chooseSaveFile, createSession, openSaveFile, refreshLibrary, useLibrary } from '../stores/library.store';
import { sampleClassCommands } from '../stores/sampleClass';
import { day } from '../text/format';

const REPLACING = {
  newer:
    'This tablet holds a newer copy of this session. If you open the file, the results that it lacks are listed for you to count, and other changes since are lost.',
  damaged: 'This tablet holds a copy of this session that cannot be opened. The file will replace it.',
};

export function HomeScreen({ navigation }) {
  const { entries, problem: listProblem } = useLibrary();
  const [problem, setProblem] = useState(null);
  const [dialog, open] = useDialog();
  const entering = useRef(false);
  useFocusEffect(
    useCallback(() => {
      refreshLibrary();
      fetchTeacherCode();
    }, []),
  );

  /** Goes to the session that `make` saves. A second press meanwhile does nothing. */
  async function enter(make) {
    if (entering.current) return;
    entering.current = true;
    const { value: place, problem: failure } = await make();
    entering.current = false;
    setProblem(failure);
    if (place) goToSession(place);
  }

  async function openFile() {
    const { value, problem: failure } = await chooseSaveFile();
    setProblem(failure);
    if (!value) return;
    const run = () => enter(() => openSaveFile(value.file));
    const message = REPLACING[value.replaces];
    if (!message) return run();
    open(Dialog, {
      title: `Replace ${value.file.state.session.name}?`,
      message,
      confirm: { label: 'Open the file', kind: 'danger', run },
    });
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
            onPress={() => enter(() => createSession(`PE, ${day(Date.now())}`))}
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
            onPress={() => enter(() => createSession('Sample class', sampleClassCommands()))}
          />
          <Button grow icon="file" label="Open a save file" onPress={openFile} />
          <Button grow icon="help" label="Tutorial" onPress={() => navigation.navigate('Tutorial')} />
        </Row>
      </Scroller>
      {dialog}
    </Screen>
  );
}
