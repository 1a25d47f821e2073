import { createContext, useContext, useMemo } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES } from './tokens';

const ThemeContext = createContext(null);

/**
 * The only place where the window turns into sizes: `phone`, `wide` (two columns), `slim` (no room beside a title),
 * `short` (every line of height counts), `phoneOnSide` (no height for rows of controls) and `scaled`.
 */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  const { width, height } = useWindowDimensions();
  const dark = (scheme ?? systemScheme) === 'dark';
  const phone = Math.min(width, height) < 600;
  const wide = width >= 900 && height >= 600;
  const slim = width < 720;
  const short = height < 700;
  // An open keyboard can leave an upright phone's window a little wider than it is tall.
  const phoneOnSide = phone && width > height * 1.5;
  const scale = phone ? 0.94 : width >= 1300 ? 1.1 : 1;
  const theme = useMemo(() => {
    const scaled = (size) => Math.round(size * scale);
    const colors = PALETTES[dark ? 'dark' : 'light'];
    return { dark, phone, wide, slim, short, phoneOnSide, scaled, gap: scaled(12), colors };
  }, [dark, phone, wide, slim, short, phoneOnSide, scale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => styles` into a hook. The styles are built once for each theme. */
export function themedStyles(describe) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flex: 1, minWidth: 0 },
  stretch: { flexGrow: 1 },
  fullWidth: { width: '100%' },
  shrink: { flexShrink: 1 },
  // For a wrapping row that holds a row of growing children. Yoga gives that inner row all the width on offer, and so
  // a line of its own. A row that may scroll offers none, so each child starts from its content's width, as in a browser.
  wrapByContent: Platform.OS === 'web' ? {} : { overflow: 'scroll' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
