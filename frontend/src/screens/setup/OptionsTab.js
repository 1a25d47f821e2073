import { LIMITS } from '@scorer/core/limits';
import { FIXED_OPTIONS } from '@scorer/core/rules/options';
import { HubCard } from '../../components/teacher/HubCard';
import { Banner, Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { Scroller } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Row, Stack } from '../../components/ui/Stack';
import { Type } from '../../components/ui/Type';
import { useAction } from '../../hooks/useAction';
import {
  applyDrafts,
  chooseFormat,
  chooseMode,
  draftsAreValid,
  readDraft,
  typeOption,
  useOptionDrafts,
} from '../../stores/options.store';
import { useSessionPart } from '../../stores/session.store';
import { FORMAT_TEXT, MODE_TEXT, optionsOf } from '../../text/labels';

const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 400 };
const NUMBER = { flexGrow: 1, flexShrink: 1, flexBasis: 160 };

const NUMBER_FIELDS = {
  winningScore: { label: 'Winning score', hint: 'The target of a match' },
  matchCap: { label: 'Match cap' },
  basePoints: { label: 'Base points', hint: 'What an even match is worth' },
  gapFactor: { label: 'Gap factor', hint: 'Points for each rank of gap', inputMode: 'decimal' },
  bonusValue: { label: 'Bonus value', hint: 'Used in Bonus race' },
};
const CAP_HINTS = { normal: 'Matches each; empty for no cap', challenger: 'Challenges for each player' };

function Choice({ title, table, value, disabled, onChange }) {
  return (
    <Card title={title} style={HALF}>
      <Segments label={title} options={optionsOf(table)} value={value} disabled={disabled} onChange={onChange} />
      <Type color="muted">{table[value].line}</Type>
    </Card>
  );
}

export function OptionsTab() {
  const session = useSessionPart((state) => state.session);
  const drafts = useOptionDrafts();
  const { run, problem } = useAction();
  const started = session.status !== 'setup';

  const bound = (name) => ({
    value: drafts[name] ?? String(session[name] ?? ''),
    error: name in drafts && readDraft(name, drafts[name], session).error,
    disabled: started && FIXED_OPTIONS.includes(name),
    onChangeText: (text) => run(() => typeOption(name, text)),
  });

  return (
    <Stack grow>
      <Scroller>
        {started && (
          <Banner
            title="Changes apply to matches that start from now on"
            detail="The mode, the format and the winning score are fixed once the session has started."
          />
        )}
        <Card>
          <Field label="Session name" maxLength={LIMITS.nameLength} {...bound('name')} />
        </Card>
        <Row wrap align="stretch">
          <Choice
            title="Mode"
            table={MODE_TEXT}
            value={session.mode}
            disabled={started}
            onChange={(mode) => run(() => chooseMode(mode))}
          />
          <Choice
            title="Format"
            table={FORMAT_TEXT}
            value={session.format}
            disabled={started}
            onChange={(format) => run(() => chooseFormat(format))}
          />
        </Row>
        <Card title="Points and limits">
          <Row wrap align="flex-start">
            {Object.entries(NUMBER_FIELDS).map(([name, field]) => (
              <Field
                key={name}
                inputMode="numeric"
                hint={CAP_HINTS[session.format]}
                style={NUMBER}
                {...field}
                {...bound(name)}
              />
            ))}
          </Row>
        </Card>
        <HubCard />
      </Scroller>
      <Problem message={problem} />
      {started && Object.keys(drafts).length > 0 && (
        <Button kind="primary" label="Apply changes" disabled={!draftsAreValid()} onPress={() => run(applyDrafts)} />
      )}
    </Stack>
  );
}
