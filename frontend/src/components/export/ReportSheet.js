import { planBounds } from '@scorer/core/session/courtPlan';
import { useMemo } from 'react';
import { Image, View } from 'react-native';
import { ThemeProvider, layout, themedStyles, useTheme } from '../../styles/theme';
import { CourtNumber, courtBox } from '../setup/CourtNumber';
import { Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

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

function Plan({ plan, drawings, width }) {
  const { colors } = useTheme();
  const bounds = planBounds(plan);
  const cell = Math.min(100, Math.floor(width / bounds.width));
  const uri = useMemo(() => drawings.planImage(plan, 2 * cell, colors), [drawings, plan, cell, colors]);
  const size = { width: bounds.width * cell, height: bounds.height * cell };
  return (
    <View style={size}>
      <Image aria-label="The court plan" source={{ uri }} fadeDuration={0} style={size} />
      {plan.map((court) => (
        <View key={court.id} style={[courtBox(court, cell, bounds), layout.centred]}>
          <CourtNumber number={court.number} cell={cell} />
        </View>
      ))}
    </View>
  );
}

function Sheet({ ref, report: { title, subtitle, tables, plan }, drawings }) {
  const { sheet } = useStyles();
  const width = widthFor({ tables }, useTheme().phone);
  return (
    <Stack ref={ref} collapsable={false} style={[sheet, { width }]}>
      <Type variant="title">{title}</Type>
      <Type color="muted">{subtitle}</Type>
      {tables.map((table, index) => (
        <Table key={index} table={table} />
      ))}
      {plan && drawings && <Plan plan={plan} drawings={drawings} width={width - 2 * PADDING} />}
    </Stack>
  );
}

/** A report as views, on white in either scheme. It is both the preview and what an image captures. */
export const ReportSheet = (props) => (
  <ThemeProvider scheme="light">
    <Sheet {...props} />
  </ThemeProvider>
);
