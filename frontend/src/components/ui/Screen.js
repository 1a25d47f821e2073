import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, themedStyles } from '../../styles/theme';
import { READING_WIDTH } from '../../styles/tokens';
import { Stack } from './Stack';

export const useScreenStyles = themedStyles(({ colors, gap }) => ({
  ground: { flex: 1, backgroundColor: colors.background },
  page: { flex: 1, width: '100%', alignSelf: 'center', padding: gap },
  narrow: { maxWidth: READING_WIDTH },
  scrolled: { gap, paddingBottom: 4 },
}));

/** A screen's frame, clear of the system's bars and of the keyboard. */
export function Screen({ narrow, children }) {
  const styles = useScreenStyles();
  return (
    <SafeAreaView style={styles.ground}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Stack role="main" style={[styles.page, narrow && styles.narrow]}>
          {children}
        </Stack>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** The part of a screen that scrolls. */
export function Scroller(props) {
  const { scrolled } = useScreenStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={layout.fill}
      contentContainerStyle={scrolled}
      {...props}
    />
  );
}
