import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { layout, themedStyles } from '../../styles/theme';
import { READING_WIDTH } from '../../styles/tokens';
import { Problem } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Row, Stack } from './Stack';
import { Type } from './Type';

const useStyles = themedStyles(({ colors, gap }) => ({
  scrim: { flex: 1, padding: gap, backgroundColor: colors.scrim },
  panel: { width: '100%', maxHeight: '100%', padding: 20, gap },
  body: { flexGrow: 0 },
}));

/**
 * A centred dialog, shown while it is mounted. `confirm` is `{label, kind, disabled, run, onAccepted}`, where `run` is
 * an action. If it is refused, the dialog stays open and says why. Otherwise it closes and calls `onAccepted(outcome)`.
 */
export function Dialog({ title, message, confirm, closeLabel = 'Cancel', roomy, onClose, children }) {
  const styles = useStyles();
  const { run, problem } = useAction();
  useBackHandler(() => void onClose());

  function onConfirm() {
    run(confirm.run, (outcome) => {
      onClose();
      confirm.onAccepted?.(outcome);
    });
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <SafeAreaView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.centred]}>
          <Card title={title} style={[styles.panel, { maxWidth: roomy ? READING_WIDTH : 480 }]}>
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
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Modal>
  );
}
