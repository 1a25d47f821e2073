import { fullName } from '@scorer/core/rules/names';
import { playersByName } from '@scorer/core/session/state';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { DeletedPlayersDialog } from '../../components/setup/DeletedPlayersDialog';
import { DeletePlayerDialog } from '../../components/setup/DeletePlayerDialog';
import { ImportDialog } from '../../components/setup/ImportDialog';
import { PasteListDialog } from '../../components/setup/PasteListDialog';
import { PlayerDialog } from '../../components/setup/PlayerDialog';
import { RosterNotice } from '../../components/setup/RosterNotice';
import { Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { Row, Stack } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { chooseClassList } from '../../stores/roster.actions';
import { useStateBetweenTaps } from '../../stores/session.store';
import { useTheme } from '../../styles/theme';
import { dotted } from '../../text/format';
import { poolLabelOf } from '../../text/labels';

function PlayerRow({ player, pools, open, onDone }) {
  const name = fullName(player);
  return (
    <ListCard
      testID="player-row"
      title={name}
      detail={dotted(
        pools.length > 0 && poolLabelOf(pools, player.poolId),
        player.currentCourtId && 'On a court',
        player.isAbsent && 'Absent',
      )}
    >
      <Button kind="plain" iconOnly icon="edit" label={`Edit ${name}`} onPress={() => open(PlayerDialog, { player })} />
      <Button
        kind="plain"
        iconOnly
        icon="remove"
        label={`Delete ${name}`}
        onPress={() => open(DeletePlayerDialog, { player, onDone })}
      />
    </ListCard>
  );
}

export function PlayersTab() {
  const { wide, phone } = useTheme();
  const state = useStateBetweenTaps();
  const [dialog, open] = useDialog();
  const { run, problem, clear } = useAction();
  const [notice, setNotice] = useState(null);
  const pasted = useRef('');
  const players = playersByName(state);
  const columns = phone ? 1 : wide ? 3 : 2;

  function importFile() {
    setNotice(null);
    run(chooseClassList, ({ value: table }) => table && open(ImportDialog, { table, onImported }));
  }

  function onImported(preview) {
    pasted.current = '';
    setNotice({ kind: 'imported', preview });
  }

  function pasteList() {
    clear();
    open(PasteListDialog, { draft: pasted, onRead: (table) => open(ImportDialog, { table, onImported }) });
  }

  return (
    <Stack grow>
      <Row wrap>
        <Button grow={phone} icon="file" label="Import CSV" onPress={importFile} />
        <Button grow={phone} icon="edit" label="Paste a list" onPress={pasteList} />
        <Button grow={phone} icon="add" label="Add player" onPress={() => open(PlayerDialog)} />
        {state.players.length > players.length && (
          <Button
            grow={phone}
            label="Deleted players"
            onPress={() => open(DeletedPlayersDialog, { onDone: setNotice })}
          />
        )}
      </Row>
      <Problem message={problem} />
      {notice && <RosterNotice notice={notice} state={state} run={run} onChange={setNotice} />}
      <FlatList
        key={columns}
        numColumns={columns}
        initialNumToRender={40}
        style={players.length > 0 && { margin: -4 }}
        data={players}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columns}%`, padding: 4 }}>
            <PlayerRow player={item} pools={state.pools} open={open} onDone={setNotice} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="players"
            title="No players yet"
            detail="Import a CSV or text file with last name, first name and an optional pool, paste a list, or add players one by one. For team sports, enter each team as one player."
          />
        }
      />
      {dialog}
    </Stack>
  );
}
