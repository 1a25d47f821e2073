import { fullName } from '@scorer/core/rules/names';
import { GENERAL_POOL, poolLabel } from '@scorer/core/rules/pools';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { removePool, renamePool } from '../../stores/roster.actions';
import { layout, themedStyles } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { NameDialog } from '../ui/NameDialog';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors }) => ({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  over: { borderColor: colors.info, backgroundColor: colors.infoSoft },
  tools: { minHeight: TARGET },
  slot: { maxWidth: '100%' },
  chip: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
}));

export function PoolCard({ pool, players, dragging, open, onTap }) {
  const styles = useStyles();
  const label = poolLabel(pool);
  const rename = { title: 'Rename the pool', name: pool.name, onSave: (name) => renamePool(pool.id, name) };
  const question = {
    title: `Remove ${label}?`,
    message: `Its players go to ${GENERAL_POOL.name}.`,
    confirm: { label: 'Remove pool', kind: 'danger', run: () => removePool(pool.id) },
  };
  const tools = (
    <Row gap={0} style={styles.tools}>
      {pool.id && (
        <Button kind="plain" iconOnly icon="edit" label={`Rename ${label}`} onPress={() => open(NameDialog, rename)} />
      )}
      {pool.id && (
        <Button kind="plain" iconOnly icon="remove" label={`Remove ${label}`} onPress={() => open(Dialog, question)} />
      )}
    </Row>
  );
  return (
    <Card
      ref={dragging.cardRef(pool.id)}
      testID={`pool-${pool.name}`}
      title={`${label} · ${players.length}`}
      aside={tools}
      style={[styles.card, dragging.overId === pool.id && styles.over]}
    >
      {players.length === 0 && <Type color="muted">Drag players here.</Type>}
      <Row wrap gap={0.5}>
        {players.map((player) => (
          <GestureDetector key={player.id} gesture={dragging.gestureFor(player)} touchAction="pan-y">
            <View collapsable={false} style={[styles.slot, dragging.player?.id === player.id && layout.disabled]}>
              <Touchable onPress={() => dragging.justDragged(player) || onTap(player)} style={styles.chip}>
                <Icon name="drag" color="muted" />
                <Type numberOfLines={1} style={layout.shrink}>
                  {fullName(player)}
                </Type>
              </Touchable>
            </View>
          </GestureDetector>
        ))}
      </Row>
    </Card>
  );
}
