import { View } from 'react-native';
import { layout, themedStyles, useTheme } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { initialsOf } from '../../text/initials';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Type } from './Type';

const useStyles = themedStyles(({ gap }) => ({
  card: { borderLeftWidth: 5, paddingVertical: 8, paddingHorizontal: 10 },
  main: { flex: 1, minWidth: 0, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap },
  tile: { width: 44, height: 44, borderRadius: RADIUS.control },
}));

/** A row of a list: a stripe, initials or an icon, two lines, and any buttons as children. */
export function ListCard({ title, detail, tone = 'info', icon, onPress, testID, children }) {
  const styles = useStyles();
  const { card } = useCardStyles();
  const { colors } = useTheme();
  const Main = onPress ? Touchable : View;
  return (
    <Row gap={0.5} testID={testID} style={[card, styles.card, { borderLeftColor: colors[tone] }]}>
      <Main onPress={onPress} style={styles.main}>
        <View aria-hidden style={[styles.tile, layout.centred, { backgroundColor: colors[`${tone}Soft`] }]}>
          {icon ? (
            <Icon name={icon} color={tone} />
          ) : (
            <Type variant="strong" color={tone}>
              {initialsOf(title)}
            </Type>
          )}
        </View>
        <Stack gap={0} grow>
          <Type variant="strong" numberOfLines={2}>
            {title}
          </Type>
          {detail ? (
            <Type variant="small" color="muted">
              {detail}
            </Type>
          ) : null}
        </Stack>
      </Main>
      {children}
    </Row>
  );
}
