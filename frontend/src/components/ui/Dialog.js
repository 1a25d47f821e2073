import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { layout, themedStyles } from '../../styles/theme';
import { READING_WIDTH } from '../../styles/tokens';
import { Problem } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Type } from './Type';

export const useDialogStyles = themedStyles(({ colors, gap }) => ({
  scrim: { flex: 1, padding: gap, backgroundColor: colors.scrim },
  panel: { width: '100%', maxHeight: '100%', gap },
  body: { flexGrow: 0 },
}));

/**
 * A dialog's card, for a scrim to hold in its middle. `confirm` is `{label, kind, disabled, run, onAccepted}`, where `run` is
 * an action. If it is refused, the dialog stays open and says why. Otherwise it closes and calls `onAccepted(outcome)`.
 */
export function DialogCard({ title, message, confirm, closeLabel = 'Cancel', roomy, snug, onClose, children }) {
  const styles = useDialogStyles();
  const { run, problem } = useAction();
  useBackHandler(() => void onClose());

  function onConfirm() {
    run(confirm.run, (outcome) => {
      onClose();
      confirm.onAccepted?.(outcome);
    });
  }

  return (
    <Card title={title} style={[styles.panel, { maxWidth: roomy ? READING_WIDTH : 480, padding: snug ? 16 : 20 }]}>
      <ScrollView style={styles.body} keyboardShouldPersistTaps="handled" tabIndex={roomy ? 0 : undefined}>
        <Stack>
          {message ? <Type color="muted">{message}</Type> : null}
          {typeof children === 'function' ? children(onConfirm) : children}
        </Stack>
      </ScrollView>
      <Problem message={problem} />
      <Row wrap>
        <Button grow label={closeLabel} onPress={onClose} />
        {confirm && (
          <Button
            grow
            kind={confirm.kind ?? 'primary'}
            label={confirm.label}
            disabled={confirm.disabled}
            onPress={onConfirm}
          />
        )}
      </Row>
    </Card>
  );
}

/** A centred dialog over the whole app, shown while it is mounted. It takes the props of DialogCard. */
export function Dialog(props) {
  const styles = useDialogStyles();
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SafeAreaView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.centred]}>
          <DialogCard {...props} />
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Overlay>
  );
}
