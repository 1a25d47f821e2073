import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { layout, themedStyles } from '../../styles/theme';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

/** Inside one of two courts that share the screen, its height. Elsewhere null. */
export const PaneHeight = createContext(null);

/** A lower pane, such as half a phone, would hide a dialog's buttons. */
export const LEAST_PANE_HEIGHT = 380;

const useStyles = themedStyles(({ colors, gap }) => ({
  scrim: { ...StyleSheet.absoluteFill, padding: gap, backgroundColor: colors.scrim },
  panel: { width: '100%', maxWidth: 480, maxHeight: '100%', padding: 16, gap },
  body: { flexGrow: 0 },
}));

function Panel({ title, message, confirm, closeLabel = 'Cancel', onClose, children }) {
  const styles = useStyles();
  const { run, problem } = useAction();
  useBackHandler(() => void onClose());
  return (
    <View role="dialog" aria-label={title} style={[styles.scrim, layout.centred]}>
      <Card title={title} style={styles.panel}>
        <ScrollView style={styles.body}>
          <Stack>
            {message ? <Type color="muted">{message}</Type> : null}
            {children}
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
              onPress={() => run(confirm.run, onClose)}
            />
          )}
        </Row>
      </Card>
    </View>
  );
}

/** A Dialog that covers only its own court, so that the other scores on, if that has the `leastHeight` for it. */
export function PaneDialog({ leastHeight = LEAST_PANE_HEIGHT, ...props }) {
  const height = useContext(PaneHeight);
  return height !== null && height >= leastHeight ? <Panel {...props} /> : <Dialog {...props} />;
}
