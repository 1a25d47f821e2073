import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { OutcomeBanner } from '../components/export/OutcomeBanner';
import { ReportSheet } from '../components/export/ReportSheet';
import { useImageRun } from '../components/export/useImageRun';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { Row } from '../components/ui/Stack';
import { useAction } from '../hooks/useAction';
import { toBoard } from '../navigation/moves';
import { REPORT_KINDS, buildReport, paginate } from '../reports/reports';
import { saveCsv, savePdf } from '../stores/export.actions';
import { useStateBetweenTaps, useView } from '../stores/session.store';
import { optionsOf } from '../text/labels';

const ROWS_PER_IMAGE = 100;

export function ExportScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const connection = useView((view) => view.connection);
  const origin = useView((view) => view.origin);
  const [kind, setKind] = useState('ranking');
  const { run, busy, outcome, clear } = useAction();
  const { sheet, progress, start, stop } = useImageRun();
  const report = useMemo(() => buildReport(kind, { state, connection, origin }), [kind, state, connection, origin]);
  const pages = useMemo(() => paginate(report, ROWS_PER_IMAGE), [report]);
  const { marks } = REPORT_KINDS[kind];

  const onImages = () => run(() => start(pages));
  const onCsv = () => run(() => saveCsv(report, marks(state)));
  const onPdf = () => run(() => savePdf(report));

  function show(next) {
    setKind(next);
    clear();
  }

  return (
    <Screen narrow>
      <Header label="Export" title={state.session.name} back={toBoard(navigation)} />
      <Segments label="What to export" options={optionsOf(REPORT_KINDS)} value={kind} disabled={busy} onChange={show} />
      <Scroller>
        <ScrollView horizontal tabIndex={0}>
          <ReportSheet ref={sheet} report={progress?.page ?? pages[0]} />
        </ScrollView>
      </Scroller>
      {report.warnings.length > 0 && <Banner tone="warning" title={report.warnings.join(' ')} />}
      {outcome && !busy && <OutcomeBanner outcome={outcome} onPdf={onPdf} />}
      <Row wrap>
        <Button grow icon="image" label="Save image" disabled={busy} onPress={onImages} />
        {marks && <Button grow icon="download" label="Save CSV" disabled={busy} onPress={onCsv} />}
        <Button grow kind="primary" icon="document" label="Export PDF" disabled={busy} onPress={onPdf} />
      </Row>
      {progress && (
        // Images are taken from this screen, so the dialog covers the ways out of it, and takes Back as Stop.
        <Dialog title={`Saving image ${progress.number} of ${progress.total}…`} closeLabel="Stop" onClose={stop} />
      )}
    </Screen>
  );
}
