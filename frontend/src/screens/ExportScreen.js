import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { ReportSheet } from '../components/export/ReportSheet';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { Row } from '../components/ui/Stack';
import { useLoaded } from '../hooks/useLoaded';
import { toBoard } from '../navigation/moves';
import { reportHtml } from '../reports/reportHtml';
import { REPORT_KINDS, buildReport, paginate } from '../reports/reports';
import { IMAGE_DESTINATION, exportImage, exportPdf, mayExportImage } from '../services/exporting';
import { loadDrawings } from '../services/skia';
import { attempt } from '../stores/attempt';
import { useStateBetweenTaps } from '../stores/session.store';
import { fileName, plural } from '../text/format';
import { optionsOf } from '../text/labels';

const ROWS_PER_IMAGE = 100;
const MOST_IMAGES = 10;
const LAYOUT_MS = 100;

const DENIED = {
  tone: 'warning',
  title: 'The app may not add to your photo library',
  detail: 'Saving an image needs that permission. You can allow it in Settings, or export a PDF instead.',
  offersPdf: true,
};
const TOO_LONG = { tone: 'warning', title: `This list would need more than ${MOST_IMAGES} images`, offersPdf: true };

export function ExportScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const sheet = useRef(null);
  const [kind, setKind] = useState('ranking');
  const [capturing, setCapturing] = useState(null);
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const drawings = useLoaded(useCallback(async () => (kind === 'plan' ? loadDrawings() : undefined), [kind]));
  const report = useMemo(() => buildReport(kind, state, Date.now()), [kind, state]);
  const pages = paginate(report, ROWS_PER_IMAGE);

  async function saveImages() {
    if (pages.length > MOST_IMAGES) return TOO_LONG;
    if (!(await mayExportImage())) return DENIED;
    for (const [index, page] of pages.entries()) {
      setCapturing(page);
      await new Promise((resolve) => setTimeout(resolve, LAYOUT_MS));
      await exportImage(sheet.current, fileName(report.title, pages.length > 1 ? `${index + 1}.png` : 'png'));
    }
    return { tone: 'success', title: `${plural(pages.length, 'image')} saved to ${IMAGE_DESTINATION}` };
  }

  const savePdf = async () => void (await exportPdf(reportHtml(report), fileName(report.title, 'pdf')));

  async function run(work) {
    setBusy(true);
    const { value, problem } = await attempt(work, 'The export failed. Try again, or try the other format.');
    setOutcome(problem ? { tone: 'danger', title: problem } : value);
    setCapturing(null);
    setBusy(false);
  }

  function show(next) {
    setKind(next);
    setOutcome(null);
  }

  const undrawn = kind === 'plan' && !drawings;
  return (
    <Screen narrow>
      <Header label="Export" title={state.session.name} back={toBoard(navigation)} />
      <Segments label="What to export" options={optionsOf(REPORT_KINDS)} value={kind} disabled={busy} onChange={show} />
      <Scroller>
        {undrawn && (
          <Banner
            title={drawings === null ? 'The plan cannot be drawn here, but its PDF works' : 'Drawing the plan…'}
          />
        )}
        <ScrollView horizontal tabIndex={0}>
          <ReportSheet ref={sheet} report={capturing ?? pages[0]} drawings={drawings} />
        </ScrollView>
      </Scroller>
      {outcome && (
        <Banner {...outcome}>
          {outcome.offersPdf && <Button label="Export as PDF instead" onPress={() => run(savePdf)} />}
        </Banner>
      )}
      <Row>
        <Button grow icon="image" label="Save image" disabled={busy || undrawn} onPress={() => run(saveImages)} />
        <Button grow kind="primary" icon="document" label="Export PDF" disabled={busy} onPress={() => run(savePdf)} />
      </Row>
    </Screen>
  );
}
