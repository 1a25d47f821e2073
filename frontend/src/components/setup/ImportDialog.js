import { firstChoices, previewClassList, withoutHeader } from '@scorer/core/roster/classList';
import { useCallback, useMemo, useState } from 'react';
import { importClassList } from '../../stores/roster.actions';
import { useStateBetweenTaps } from '../../stores/session.store';
import { dotted, plural } from '../../text/format';
import { Banner, Problem } from '../ui/Banner';
import { Checkbox } from '../ui/Checkbox';
import { Dialog } from '../ui/Dialog';
import { Segments } from '../ui/Segments';
import { Stack } from '../ui/Stack';
import { Type } from '../ui/Type';
import { ColumnChooser } from './ColumnChooser';
import { PreviewRows } from './PreviewRows';

const NAME_ORDERS = [
  { value: null, label: 'As written' },
  { value: 'firstLast', label: 'First Last' },
  { value: 'lastFirst', label: 'Last First' },
];

/** It is always there, so that the first untick does not move the rows under the finger. */
function Summary({ preview: { rows, players, skipped } }) {
  const known = rows.filter((row) => row.known && !row.isTicked).length;
  const leftOut = dotted(
    known > 0 && `${known} already in the class`,
    skipped > 0 && `${plural(skipped, 'row')} skipped`,
  );
  return (
    <Banner
      tone={skipped > 0 ? 'warning' : 'info'}
      title={`${plural(players.length, 'row')} ticked`}
      detail={leftOut || 'Tap a row to tick or untick it.'}
    />
  );
}

/** The preview of a class list. Nothing changes until the teacher confirms it. */
export function ImportDialog({ table, onImported, onClose }) {
  const state = useStateBetweenTaps();
  const [choices, setChoices] = useState(() => firstChoices(table));
  const preview = useMemo(() => previewClassList(table, choices, state), [table, choices, state]);
  const { rows, players, movable, moves, refusal } = preview;
  const choose = (changes) => setChoices((now) => ({ ...now, ...changes }));
  const tick = useCallback(
    (index, isTicked) => setChoices((now) => ({ ...now, ticks: { ...now.ticks, [index]: isTicked } })),
    [],
  );
  const setNoHeader = (hasNone) =>
    choose(hasNone ? withoutHeader(table) : { headerIndex: table.headerIndex, columns: table.columns });

  const onlyMoves = players.length === 0 && moves.length > 0;
  const confirm = {
    label: onlyMoves ? `Move ${plural(moves.length, 'player')}` : `Import ${plural(players.length, 'player')}`,
    disabled: Boolean(refusal) || players.length + moves.length === 0,
    run: () => importClassList(preview),
    onAccepted: () => onImported(preview),
  };
  return (
    <Dialog roomy title="Check the class list" confirm={confirm} onClose={onClose}>
      <Problem message={refusal} />
      <Summary preview={preview} />
      <ColumnChooser
        rows={table.rows}
        headers={table.rows[choices.headerIndex]?.cells}
        columns={choices.columns}
        onChange={(columns) => choose({ columns })}
      />
      {choices.columns.last === undefined && (
        <Stack gap={0.3}>
          <Type variant="tag">Split whole names</Type>
          <Segments
            label="Split whole names"
            options={NAME_ORDERS}
            value={choices.nameOrder}
            onChange={(nameOrder) => choose({ nameOrder })}
          />
        </Stack>
      )}
      {table.headerIndex !== null && (
        <Checkbox label="This list has no header" checked={choices.headerIndex === null} onChange={setNoHeader} />
      )}
      {movable > 0 && (
        <Checkbox
          label={`Take the list’s pools for ${plural(movable, 'player')} already in the class`}
          checked={choices.bringsPools}
          onChange={(bringsPools) => choose({ bringsPools })}
        />
      )}
      <PreviewRows rows={rows} bringsPools={choices.bringsPools} onTick={tick} />
    </Dialog>
  );
}
