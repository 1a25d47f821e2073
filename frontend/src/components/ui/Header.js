import { View } from 'react-native';
import { layout, themedStyles, useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Button } from './Button';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Type } from './Type';

const useStyles = themedStyles(({ colors, scaled, phone, slim }) => {
  const circle = { position: 'absolute', width: 150, height: 150, borderRadius: 75 };
  return {
    header: { padding: scaled(12), borderRadius: RADIUS.card, backgroundColor: colors.navy, overflow: 'hidden' },
    glow: { ...circle, top: -70, right: -40, backgroundColor: colors.glow },
    glowAlt: { ...circle, bottom: -100, left: -60, backgroundColor: colors.glowAlt },
    titles: { flexGrow: 20, flexShrink: 1, flexBasis: 240 },
    tile: {
      flexGrow: slim ? 1 : 0,
      paddingVertical: 8,
      paddingHorizontal: phone ? 10 : 14,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.navyBorder,
      backgroundColor: colors.navyTile,
    },
  };
});

/** The navy card at the top of every screen. `back` is `{label, icon, onPress}`; children stand at the right. */
export function Header({ label, title, pills, back, children }) {
  const styles = useStyles();
  return (
    <Row wrap testID="header" style={[styles.header, layout.wrapByContent]}>
      <View style={styles.glow} />
      <View style={styles.glowAlt} />
      <Row style={styles.titles}>
        {back && <Button kind="onNavy" iconOnly icon="back" label="Back" {...back} />}
        <Stack gap={0.15} grow>
          <Type variant="label" color="onNavyMuted" numberOfLines={1}>
            {label}
          </Type>
          <Type variant="title" color="onNavy" numberOfLines={1}>
            {title}
          </Type>
          {pills && (
            <Row wrap gap={0.4}>
              {pills}
            </Row>
          )}
        </Stack>
      </Row>
      {children}
    </Row>
  );
}

/** Beside the title, or on a line of their own in a slim window. */
export function StatTiles({ children }) {
  const { slim } = useTheme();
  return (
    <Row gap={0.7} wrap={slim} style={slim && layout.fullWidth}>
      {children}
    </Row>
  );
}

export function StatTile({ label, value, color = 'onNavy', valueID, spaced, onPress }) {
  const styles = useStyles();
  const Tile = onPress ? Touchable : View;
  return (
    <Tile onPress={onPress} style={styles.tile}>
      <Type variant="label" color="onNavyMuted">
        {label}
      </Type>
      <Type variant="figure" color={color} testID={valueID} style={spaced && { letterSpacing: 2 }}>
        {value}
      </Type>
    </Tile>
  );
}
