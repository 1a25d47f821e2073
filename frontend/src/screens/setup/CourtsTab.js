import { LIMITS } from '@scorer/core/limits';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { HallEditor } from '../../components/setup/HallEditor';
import { Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Field } from '../../components/ui/Field';
import { Row, Stack } from '../../components/ui/Stack';
import { Type } from '../../components/ui/Type';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { FIELDS_INVALID } from '../../stores/outcome';
import { useSessionPart } from '../../stores/session.store';
import { addCourt, placeCourt, removeCourt, renumberCourt, turnCourt } from '../../stores/court.actions';
import { layout, useTheme } from '../../styles/theme';
import { readNumber } from '../../text/numbers';

function RenumberDialog({ court, onClose }) {
  const [text, setText] = useState(String(court.number));
  const { value, error } = readNumber(text, { min: 1, max: LIMITS.courts });
  const run = () => (error ? FIELDS_INVALID : renumberCourt(court.id, value));
  return (
    <Dialog title={`Renumber court ${court.number}`} confirm={{ label: 'Set number', run }} onClose={onClose}>
      {(submit) => (
        <Field
          label="Number"
          hint="If another court has it, the two swap."
          error={error}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}

export function CourtsTab() {
  const { phone, phoneOnSide: toolsAtSide } = useTheme();
  const courts = useSessionPart((state) => state.courts);
  const [dialog, open] = useDialog();
  const [selectedId, select] = useState(null);
  const { run, problem } = useAction();
  const court = courts.find(({ id }) => id === selectedId);
  const tool = { grow: phone, disabled: !court };
  const tools = (
    <>
      <Button
        grow={phone}
        icon="add"
        label="Add court"
        disabled={courts.length >= LIMITS.courts}
        onPress={() => run(addCourt)}
      />
      <Button {...tool} icon="rotate" label="Rotate" onPress={() => run(() => turnCourt(court.id))} />
      <Button {...tool} icon="edit" label="Renumber" onPress={() => open(RenumberDialog, { court })} />
      <Button {...tool} kind="danger" icon="remove" label="Remove" onPress={() => run(() => removeCourt(court.id))} />
    </>
  );
  const hint =
    courts.length === 0
      ? `Add from 1 to ${LIMITS.courts} courts or tables.`
      : 'Drag the courts to match your hall. Tap one to change it.';
  return (
    <Row align="stretch" style={layout.fill}>
      <Stack grow gap={toolsAtSide ? 0.4 : 1}>
        {!toolsAtSide && (
          <Row wrap gap={0.6}>
            {tools}
          </Row>
        )}
        <Type variant="small" color="muted">
          {hint}
        </Type>
        <HallEditor
          courts={courts}
          selectedId={selectedId}
          onSelect={select}
          onDrop={(id, place) => run(() => placeCourt(id, place))}
        />
        <Problem message={problem} />
      </Stack>
      {toolsAtSide && (
        <View>
          <ScrollView>
            <Stack gap={0.6}>{tools}</Stack>
          </ScrollView>
        </View>
      )}
      {dialog}
    </Row>
  );
}
