import { OPTION_RANGES } from '@scorer/core/rules/options';
import { useState } from 'react';
import { startLesson } from '../../stores/lesson.actions';
import { capFor, readDraft } from '../../stores/optionDrafts';
import { refused } from '../../stores/outcome';
import { useSessionPart } from '../../stores/session.store';
import { OptionFields } from '../setup/OptionFields';
import { Dialog } from '../ui/Dialog';
import { UnfinishedPlay } from './UnfinishedPlay';

const NUMBERS = Object.keys(OPTION_RANGES);
const ALSO = { live: '', paused: ' Sharing resumes.', closed: ' The session reopens.' };

const textOf = (value) => String(value ?? '');

/** Nothing in it applies until the lesson starts. `texts` are the numbers as typed. */
const formAfter = (session) => ({
  lesson: session.lesson + 1,
  countsMatches: false,
  mode: session.mode,
  format: session.format,
  texts: Object.fromEntries(NUMBERS.map((name) => [name, textOf(session[name])])),
  isOwnCap: session.format === 'normal' && session.matchCap !== null,
});

export function NextLessonDialog({ onClose }) {
  const session = useSessionPart((state) => state.session);
  const [form, setForm] = useState(() => formAfter(session));
  const { lesson, countsMatches, mode, format, texts, isOwnCap } = form;
  const change = (fields) => setForm({ ...form, ...fields });
  const read = (name) => readDraft(name, texts[name], form);

  const fieldOf = (name) => ({
    value: texts[name],
    error: read(name).error,
    onChangeText: (text) => change({ texts: { ...texts, [name]: text }, isOwnCap: isOwnCap || name === 'matchCap' }),
  });

  function onFormat(next) {
    const typed = read('matchCap').value ?? null;
    const cap = capFor(next, typed, isOwnCap);
    change({ format: next, texts: { ...texts, matchCap: textOf(cap) }, isOwnCap: isOwnCap && cap === typed });
  }

  function start() {
    if (NUMBERS.some((name) => read(name).error)) return refused('Correct the marked fields');
    const numbers = Object.fromEntries(NUMBERS.map((name) => [name, read(name).value]));
    return startLesson({ lesson, countsMatches, settings: { mode, format, ...numbers } });
  }

  return (
    <Dialog
      roomy
      title={`Start lesson ${lesson}?`}
      message={`Points and ranks carry on. Any cap counts afresh, and everybody is present again.${ALSO[session.status]}`}
      confirm={{ label: 'Start next lesson', run: start }}
      onClose={onClose}
    >
      <UnfinishedPlay countsMatches={countsMatches} onChange={(counts) => change({ countsMatches: counts })} />
      <OptionFields
        mode={mode}
        format={format}
        fieldOf={fieldOf}
        onMode={(next) => change({ mode: next })}
        onFormat={onFormat}
      />
    </Dialog>
  );
}
