import { fullName } from '@scorer/core/rules/names';
import { playersByName } from '@scorer/core/session/state';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { ImportDialog } from '../../components/setup/ImportDialog';
import { PlayerDialog } from '../../components/setup/PlayerDialog';
import { Banner, Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { Row, Stack } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useStateBetweenTaps } from '../../stores/session.store';
import { changePlayer, chooseClassList } from '../../stores/setup.actions';
import { useTheme } from '../../styles/theme';
import { dotted, plural } from '../../text/format';
import { poolLabelOf } from '../../text/labels';

function PlayerRow({ player, pools, started, open }) {
  const name = fullName(player);
  const question = {
    title: `Delete ${name}?`,
    message: started && 'They leave the ranking. Their results stay, and so do the points that others won from them.',
    confirm: { label: 'Delete player', kind: 'danger', run: () => changePlayer(player.id, { removed: true }) },
  };
  return (
    <ListCard
      testID="player-row"
      title={name}
      detail={dotted(pools.length > 0 && poolLabelOf(pools, player.poolId), player.currentCourtId && 'On a court')}
    >
      <Button kind="plain" iconOnly icon="edit" label={`Edit ${name}`} onPress={() => open(PlayerDialog, { player })} />
      <Button kind="plain" iconOnly icon="remove" label={`Delete ${name}`} onPress={() => open(Dialog, question)} />
    </ListCard>
  );
}

export function PlayersTab() {
  const { wide, phone } = useTheme();
  const state = useStateBetweenTaps();
  const [dialog, open] = useDialog();
  const { run, problem } = useAction();
  const [imported, setImported] = useState(null);
  const players = playersByName(state);
  const columns = phone ? 1 : wide ? 3 : 2;

  function importFile() {
    setImported(null);
    run(chooseClassList, ({ value: table }) => table && open(ImportDialog, { table, onImported: setImported }));
  }

  return (
    <Stack grow>
      <Row wrap>
        <Button grow={phone} icon="file" label="Import CSV" onPress={importFile} />
        <Button grow={phone} icon="add" label="Add player" onPress={() => open(PlayerDialog)} />
      </Row>
      <Problem message={problem} />
      {imported && (
        <Banner
          tone="success"
          title={`${plural(imported.players.length, 'player')} imported`}
          detail={imported.skipped > 0 && `${plural(imported.skipped, 'row')} skipped`}
        />
      )}
      <FlatList
        key={columns}
        numColumns={columns}
        initialNumToRender={40}
        style={players.length > 0 && { margin: -4 }}
        data={players}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columns}%`, padding: 4 }}>
            <PlayerRow player={item} pools={state.pools} started={state.session.status !== 'setup'} open={open} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="players"
            title="No players yet"
            detail="Import a CSV or text file with last name, first name and an optional pool, or add players one by one. For team sports, enter each team as one player."
          />
        }
      />
      {dialog}
    </Stack>
  );
}
