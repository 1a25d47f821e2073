import { planBounds } from '@scorer/core/session/courtPlan';
import { memo } from 'react';
import { View } from 'react-native';
import { ThemeProvider, themedStyles, useTheme } from '../../styles/theme';
import { Stack } from '../ui/Stack';
import { Type } from '../ui/Type';
import { PlanPicture } from './PlanPicture';

const PADDING = 24;

/** A phone gets a narrow sheet where the content allows it, so that the preview needs no sideways scrolling. */
const widthFor = ({ tables }, phone) => (phone && tables.every(({ columns }) => columns.length <= 5) ? 360 : 720);

const useStyles = themedStyles(({ colors }) => ({
  sheet: { padding: PADDING, backgroundColor: colors.surface },
  row: { flexDirection: 'row', paddingVertical: 5, borderBottomWidth: 1, borderBottomColor: colors.border },
}));

function Table({ table: { heading, columns, rows } }) {
  const { row: rowStyle } = useStyles();
  const cellStyles = columns.map(({ width, numeric }) => ({
    flex: width,
    paddingHorizontal: 4,
    textAlign: numeric ? 'right' : 'left',
  }));
  const line = (cells, key, look) => (
    <View key={key} style={rowStyle}>
      {cells.map((cell, index) => (
        <Type key={index} {...look} allowFontScaling={false} style={cellStyles[index]}>
          {cell}
        </Type>
      ))}
    </View>
  );
  return (
    <View>
      {heading ? <Type variant="heading">{heading}</Type> : null}
      {line(
        columns.map(({ label }) => label),
        'head',
        { variant: 'tag', color: 'muted' },
      )}
      {rows.map((row, index) => line(row, index, { variant: 'small' }))}
    </View>
  );
}

const cellFor = (plan, width) => Math.min(100, Math.floor(width / planBounds(plan).width));

function Sheet({ ref, report: { title, subtitle, warnings, tables, plan, footnote } }) {
  const { sheet } = useStyles();
  const width = widthFor({ tables }, useTheme().phone);
  return (
    <Stack ref={ref} collapsable={false} style={[sheet, { width }]}>
      <Type variant="title">{title}</Type>
      <Type color="muted">{subtitle}</Type>
      {warnings.map((sentence) => (
        <Type key={sentence} variant="strong" color="warning">
          {sentence}
        </Type>
      ))}
      {tables.map((table, index) => (
        <Table key={index} table={table} />
      ))}
      {plan && <PlanPicture plan={plan} cell={cellFor(plan, width - 2 * PADDING)} />}
      {footnote ? (
        <Type variant="small" color="muted">
          {footnote}
        </Type>
      ) : null}
    </Stack>
  );
}

/** A report as views, on white in either scheme. It is both the preview and what an image captures. */
export const ReportSheet = memo(function ReportSheet(props) {
  return (
    <ThemeProvider scheme="light">
      <Sheet {...props} />
    </ThemeProvider>
  );
});
