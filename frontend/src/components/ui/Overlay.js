// React Native's Modal can stick on iOS: it never retries a presentation that another one blocked, such as a file
// picker that is still closing, and it dismisses a share sheet in place of itself. So overlays are plain views at the root.
import { useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { layout } from '../../styles/theme';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';

/** By id, the props of each open overlay, from the lowest up. */
const useOverlays = create(() => ({}));

/**
 * Covers the whole app while it is mounted. Its children are drawn by OverlayHost, so they see only the root's
 * contexts, and get new props one commit later.
 */
export function Overlay(props) {
  const id = useId();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => useOverlays.setState(({ [id]: closed, ...others }) => others, true);
  }, [id]);
  useLayoutEffect(() => useOverlays.setState({ [id]: props }), [id, props]);
  return null;
}

/** Draws the open overlays above its children. A screen reader reaches only what is on top. */
export function OverlayHost({ children }) {
  const overlays = Object.entries(useOverlays());
  return (
    <>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={layout.fill}>
        {children}
      </View>
      {overlays.map(([id, overlay], place) => (
        <View
          key={id}
          collapsable={false}
          role="dialog"
          aria-label={overlay.label}
          aria-hidden={place < overlays.length - 1}
          onAccessibilityEscape={overlay.onClose}
          style={StyleSheet.absoluteFill}
        >
          <ErrorBoundary where="dialog" wayOut={<Button kind="primary" label="Close" onPress={overlay.onClose} />}>
            {overlay.children}
          </ErrorBoundary>
        </View>
      ))}
    </>
  );
}
