import { DOUBTS } from '@scorer/core/roster/doubts';
import { poolLabel } from '@scorer/core/rules/pools';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { dotted } from '../../text/format';
import { useCardStyles } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { Pill } from '../ui/Pill';
import { Type } from '../ui/Type';

/** A long list is drawn in steps, so that its top shows at once. */
const ROWS_A_STEP = 50;

/** Its props are plain values, so a tick redraws only the rows that it changes. */
const PreviewRow = memo(function PreviewRow({ index, line, lastName, rest, pool, note, isFault, isTicked, onTick }) {
  const { divided } = useCardStyles();
  const isEmpty = !lastName && !rest;
  return (
    <Checkbox
      testID="preview-row"
      style={divided}
      checked={isTicked}
      disabled={isEmpty}
      onChange={(checked) => onTick(index, checked)}
    >
      <Type variant="small" color="muted" style={{ minWidth: 22, textAlign: 'right' }}>
        {line}
      </Type>
      <View style={[layout.grow, { paddingVertical: 4 }]}>
        <Type numberOfLines={2} color={isTicked ? 'text' : 'muted'}>
          {lastName ? <Type variant="strong">{lastName} </Type> : null}
          {rest}
        </Type>
        {note ? (
          <Type variant="tag" color={isFault ? 'danger' : 'info'}>
            {note}
          </Type>
        ) : null}
      </View>
      {pool ? <Pill label={poolLabel({ name: pool })} style={{ maxWidth: '35%' }} /> : null}
    </Checkbox>
  );
});

function poolNote({ hasOtherPool, known, pool }, bringsPools) {
  if (!hasOtherPool) return null;
  const label = poolLabel({ name: pool });
  if (known.currentCourtId) return `on a court, so cannot move to ${label}`;
  return bringsPools ? `moves to ${label}` : `listed in ${label}`;
}

/** Every row of a class list: a ticked one as it will be imported, and any other as it was written. */
export function PreviewRows({ rows, bringsPools, onTick }) {
  const [drawn, setDrawn] = useState(ROWS_A_STEP);
  useEffect(() => {
    if (drawn >= rows.length) return undefined;
    const timer = setTimeout(() => setDrawn(drawn + ROWS_A_STEP));
    return () => clearTimeout(timer);
  }, [drawn, rows.length]);

  return (
    <View>
      {rows.slice(0, drawn).map((row) => (
        <PreviewRow
          key={row.index}
          index={row.index}
          line={row.line}
          {...(row.isTicked ? { lastName: row.lastName, rest: row.firstName, pool: row.pool } : { rest: row.text })}
          note={dotted(DOUBTS[row.doubt]?.text, poolNote(row, bringsPools))}
          isFault={!DOUBTS[row.doubt]?.isExpected}
          isTicked={row.isTicked}
          onTick={onTick}
        />
      ))}
    </View>
  );
}
