import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme';
import { Dialog, DialogCard, useDialogStyles } from '../ui/Dialog';

/** Inside one of two courts that share the screen, its height. Elsewhere null. */
export const PaneHeight = createContext(null);

/** A lower pane, such as half a phone, would hide a dialog's buttons. */
export const LEAST_PANE_HEIGHT = 380;

/** A Dialog that covers only its own court, so that the other scores on, if that has the `leastHeight` for it. */
export function PaneDialog({ leastHeight = LEAST_PANE_HEIGHT, ...props }) {
  const height = useContext(PaneHeight);
  const { scrim } = useDialogStyles();
  if (height === null || height < leastHeight) return <Dialog {...props} />;
  return (
    <View role="dialog" aria-label={props.title} style={[scrim, StyleSheet.absoluteFill, layout.centred]}>
      <DialogCard snug {...props} />
    </View>
  );
}
