import { layout, themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { useCardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors, phone, gap }) => ({
  bar: { marginTop: gap, padding: 4 },
  tab: {
    flex: 1,
    minHeight: 52,
    flexDirection: phone ? 'column' : 'row',
    gap: phone ? 0 : 8,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.infoSoft },
}));

export function SetupTabBar({ state, navigation }) {
  const styles = useStyles();
  const { card } = useCardStyles();
  return (
    <Row gap={0.3} role="tablist" style={[card, styles.bar]}>
      {state.routes.map(({ key, name }, index) => {
        const chosen = index === state.index;
        const color = chosen ? 'info' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={chosen}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, layout.centred, chosen && styles.chosen]}
          >
            <Icon name={name.toLowerCase()} color={color} />
            <Type variant="strong" color={color}>
              {name}
            </Type>
          </Touchable>
        );
      })}
    </Row>
  );
}
