import { ScrollView, View } from 'react-native';
import { layout, themedStyles } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { useCardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors, phone, gap }) => ({
  bar: { marginTop: gap, padding: 4 },
  rail: { marginRight: gap, padding: 4 },
  railTab: { flexGrow: 1, minHeight: TARGET, paddingHorizontal: 6 },
  barTab: { flex: 1, minHeight: 52 },
  tab: {
    flexDirection: phone ? 'column' : 'row',
    gap: phone ? 0 : 8,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.infoSoft },
}));

/** A row of tabs, or with `atSide` a column. */
export function SetupTabBar({ state, navigation, atSide }) {
  const styles = useStyles();
  const { card } = useCardStyles();
  const tabs = state.routes.map(({ key, name }, index) => {
    const chosen = index === state.index;
    const color = chosen ? 'info' : 'muted';
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={chosen}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, atSide ? styles.railTab : styles.barTab, layout.centred, chosen && styles.chosen]}
      >
        <Icon name={name.toLowerCase()} color={color} />
        <Type variant="strong" color={color}>
          {name}
        </Type>
      </Touchable>
    );
  });
  if (atSide) {
    return (
      <View style={[card, styles.rail]}>
        <ScrollView role="tablist" keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stretch}>
          {tabs}
        </ScrollView>
      </View>
    );
  }
  return (
    <Row gap={0.3} role="tablist" style={[card, styles.bar]}>
      {tabs}
    </Row>
  );
}
