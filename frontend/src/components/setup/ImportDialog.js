import { previewClassList } from '@scorer/core/roster/classList';
import { activePlayers } from '@scorer/core/session/state';
import { useState } from 'react';
import { View } from 'react-native';
import { useStateBetweenTaps } from '../../stores/session.store';
import { importClassList } from '../../stores/setup.actions';
import { layout } from '../../styles/theme';
import { plural } from '../../text/format';
import { poolLabel } from '../../text/labels';
import { Banner, Problem } from '../ui/Banner';
import { useCardStyles } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';
import { ColumnChooser } from './ColumnChooser';

function PreviewRow({ row: { line, lastName, firstName, pool, error } }) {
  const { divided } = useCardStyles();
  return (
    <Row testID="preview-row" gap={0.7} style={[divided, { minHeight: 36 }]}>
      <Type variant="small" color="muted" style={{ minWidth: 26, textAlign: 'right' }}>
        {line}
      </Type>
      <Type numberOfLines={2} style={layout.grow}>
        <Type variant="strong">{lastName}</Type> {firstName}
      </Type>
      {error ? (
        <Pill tone="danger" label={error} />
      ) : (
        pool && <Pill label={poolLabel({ name: pool })} style={{ maxWidth: '40%' }} />
      )}
    </Row>
  );
}

/** The preview of a class list. Nothing changes until the teacher confirms it. */
export function ImportDialog({ table, onImported, onClose }) {
  const state = useStateBetweenTaps();
  const [columns, setColumns] = useState(table.columns);
  const preview = previewClassList(table, columns, {
    players: activePlayers(state),
    pools: state.pools.map(({ name }) => name),
  });
  const { rows, players, skipped, refusal } = preview;
  const confirm = {
    label: `Import ${plural(players.length, 'player')}`,
    disabled: Boolean(refusal),
    run: () => importClassList(preview),
    onAccepted: () => onImported(preview),
  };
  return (
    <Dialog roomy title="Check the class list" confirm={confirm} onClose={onClose}>
      <Problem message={refusal} />
      {skipped > 0 && (
        <Banner tone="warning" title={`${plural(skipped, 'row')} skipped`} detail="Each is marked below." />
      )}
      <ColumnChooser table={table} columns={columns} onChange={setColumns} />
      <View>
        {rows.map((row) => (
          <PreviewRow key={row.line} row={row} />
        ))}
      </View>
    </Dialog>
  );
}
