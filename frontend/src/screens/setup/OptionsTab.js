import { useFocusEffect } from '@react-navigation/native';
import { LIMITS } from '@scorer/core/limits';
import { useCallback } from 'react';
import { OptionFields } from '../../components/setup/OptionFields';
import { HubCard } from '../../components/teacher/HubCard';
import { Banner, Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { Scroller } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { readDraft } from '../../stores/optionDrafts';
import { applyValidDrafts, chooseFormat, chooseMode, typeOption, useOptionForm } from '../../stores/options.store';
import { useSessionPart } from '../../stores/session.store';

function errorOf(name, draft, session) {
  const error = draft && readDraft(name, draft.text, session).error;
  return error && `${error}. Until then ${session[name] === null ? 'there is none' : `it stays ${session[name]}`}.`;
}

export function OptionsTab() {
  const session = useSessionPart((state) => state.session);
  const drafts = useOptionForm((form) => form.drafts);
  const { run, problem } = useAction();
  const started = session.status !== 'setup';
  const apply = useCallback(() => void run(applyValidDrafts), [run]);
  useFocusEffect(useCallback(() => apply, [apply]));
  const canApply = Object.keys(drafts).some((name) => !errorOf(name, drafts[name], session));

  const fieldOf = (name) => ({
    value: drafts[name]?.text ?? String(session[name] ?? ''),
    error: errorOf(name, drafts[name], session),
    onChangeText: (text) => run(() => typeOption(name, text)),
    onBlur: apply,
  });

  return (
    <Stack grow>
      <Scroller>
        {started && (
          <Banner
            title="Changes apply to matches that start from now on"
            detail="The mode, the format and the winning score change with Next lesson, on the Live Board."
          />
        )}
        <Card>
          <Field label="Session name" maxLength={LIMITS.nameLength} {...fieldOf('name')} />
        </Card>
        <OptionFields
          mode={session.mode}
          format={session.format}
          isMidLesson={started}
          fieldOf={fieldOf}
          onMode={(mode) => run(() => chooseMode(mode))}
          onFormat={(format) => run(() => chooseFormat(format))}
        />
        <HubCard />
      </Scroller>
      <Problem message={problem} />
      {/* It stays when there is nothing to apply: a press on it may itself have ended the typing. */}
      {started && <Button kind={canApply ? 'primary' : 'secondary'} label="Apply changes" onPress={apply} />}
    </Stack>
  );
}
