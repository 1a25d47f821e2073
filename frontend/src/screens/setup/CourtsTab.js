import { LIMITS } from '@scorer/core/limits';
import { HALL } from '@scorer/core/session/courtPlan';
import { useState } from 'react';
import { View } from 'react-native';
import { HallEditor } from '../../components/setup/HallEditor';
import { Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Field } from '../../components/ui/Field';
import { Row, Stack } from '../../components/ui/Stack';
import { Type } from '../../components/ui/Type';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useSize } from '../../hooks/useSize';
import { FIELDS_INVALID } from '../../stores/outcome';
import { useSessionPart } from '../../stores/session.store';
import { addCourt, placeCourt, removeCourt, renumberCourt } from '../../stores/setup.actions';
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
  const { phone } = useTheme();
  const courts = useSessionPart((state) => state.courts);
  const [size, onLayout] = useSize();
  const [dialog, open] = useDialog();
  const [selectedId, select] = useState(null);
  const { run, problem } = useAction();
  const court = courts.find(({ id }) => id === selectedId);
  const tool = { grow: phone, disabled: !court };
  return (
    <Stack grow>
      <Row wrap gap={0.6}>
        <Button
          grow={phone}
          icon="add"
          label="Add court"
          disabled={courts.length >= LIMITS.courts}
          onPress={() => run(addCourt)}
        />
        <Button
          {...tool}
          icon="rotate"
          label="Rotate"
          onPress={() => run(() => placeCourt(court.id, { rotation: 90 - court.rotation }))}
        />
        <Button {...tool} icon="edit" label="Renumber" onPress={() => open(RenumberDialog, { court })} />
        <Button {...tool} kind="danger" icon="remove" label="Remove" onPress={() => run(() => removeCourt(court.id))} />
      </Row>
      <Type variant="small" color="muted">
        {courts.length === 0
          ? `Add from 1 to ${LIMITS.courts} courts or tables.`
          : 'Drag the courts to match your hall. Tap one to rotate, renumber or remove it.'}
      </Type>
      <View testID="hall-area" onLayout={onLayout} style={[layout.fill, { alignItems: 'center' }]}>
        {size && (
          <HallEditor
            courts={courts}
            cell={Math.floor(Math.min(size.width / HALL.width, size.height / HALL.height))}
            selectedId={selectedId}
            onSelect={select}
            onDrop={(id, place) => run(() => placeCourt(id, place))}
          />
        )}
      </View>
      <Problem message={problem} />
      {dialog}
    </Stack>
  );
}
