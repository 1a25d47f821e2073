import { FIXED_OPTIONS } from '@scorer/core/rules/options';
import { FORMAT_TEXT, MODE_TEXT, optionsOf } from '../../text/labels';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Segments } from '../ui/Segments';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';

const NUMBER = { flexGrow: 1, flexShrink: 1, flexBasis: 120 };

const NUMBER_FIELDS = {
  winningScore: { label: 'Winning score', hint: 'The target of a match' },
  matchCap: { label: 'Match cap' },
  basePoints: { label: 'Base points', hint: 'What an even match is worth' },
  gapFactor: { label: 'Gap factor', hint: 'Points for each rank of gap', inputMode: 'decimal' },
  bonusValue: { label: 'Bonus value', hint: 'Used in Bonus race' },
};
const CAP_HINTS = { normal: 'Matches each, in a lesson; empty for no cap', challenger: 'Challenges each, in a lesson' };

function Choice({ title, width, table, value, disabled, onChange }) {
  return (
    <Card title={title} style={{ flexGrow: 1, flexShrink: 1, flexBasis: width }}>
      <Segments label={title} options={optionsOf(table)} value={value} disabled={disabled} onChange={onChange} />
      <Type color="muted">{table[value].line}</Type>
    </Card>
  );
}

/** The mode, the format and the numbers. `fieldOf(name)` gives the props of one number's field. */
export function OptionFields({ mode, format, isMidLesson, fieldOf, onMode, onFormat }) {
  return (
    <>
      <Row wrap align="stretch">
        <Choice title="Mode" width={400} table={MODE_TEXT} value={mode} disabled={isMidLesson} onChange={onMode} />
        <Choice
          title="Format"
          width={260}
          table={FORMAT_TEXT}
          value={format}
          disabled={isMidLesson}
          onChange={onFormat}
        />
      </Row>
      <Card title="Points and limits">
        <Row wrap align="flex-start">
          {Object.entries(NUMBER_FIELDS).map(([name, field]) => (
            <Field
              key={name}
              inputMode="numeric"
              hint={CAP_HINTS[format]}
              disabled={isMidLesson && FIXED_OPTIONS.includes(name)}
              style={NUMBER}
              {...field}
              {...fieldOf(name)}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}
