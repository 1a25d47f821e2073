import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { ReportSheet } from '../components/export/ReportSheet';
import { loadDrawings } from '../components/setup/loadDrawings';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { Row } from '../components/ui/Stack';
import { useAction } from '../hooks/useAction';
import { useLoaded } from '../hooks/useLoaded';
import { toBoard } from '../navigation/moves';
import { REPORT_KINDS, buildReport, paginate } from '../reports/reports';
import { saveImages, savePdf } from '../stores/export.actions';
import { isRefused } from '../stores/outcome';
import { useStateBetweenTaps } from '../stores/session.store';
import { plural } from '../text/format';
import { optionsOf } from '../text/labels';

const ROWS_PER_IMAGE = 100;
const LAYOUT_MS = 100;

const PHOTOS_ADVICE = 'Saving an image needs that permission. You can allow it in Settings, or export a PDF instead.';

function OutcomeBanner({ outcome, onPdf }) {
  const { refusal, message, value: saved } = outcome;
  if (refusal === 'photosDenied' || refusal === 'tooManyImages') {
    return (
      <Banner tone="warning" title={message} detail={refusal === 'photosDenied' && PHOTOS_ADVICE}>
        <Button label="Export as PDF instead" onPress={onPdf} />
      </Banner>
    );
  }
  if (isRefused(outcome)) return <Banner tone="danger" title={message} />;
  return saved && <Banner tone="success" title={`${plural(saved.count, 'image')} saved to ${saved.destination}`} />;
}

export function ExportScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const sheet = useRef(null);
  const [kind, setKind] = useState('ranking');
  const [capturing, setCapturing] = useState(null);
  const { run, busy, outcome, clear } = useAction();
  const drawings = useLoaded(
    useCallback(async () => (kind === 'plan' ? loadDrawings() : undefined), [kind]),
    'plan drawing',
  );
  const report = useMemo(() => buildReport(kind, state, Date.now()), [kind, state]);
  const pages = paginate(report, ROWS_PER_IMAGE);

  async function draw(page) {
    setCapturing(page);
    await new Promise((resolve) => setTimeout(resolve, LAYOUT_MS));
    return sheet.current;
  }

  const onImages = () => run(() => saveImages(report.title, pages, draw).finally(() => setCapturing(null)));
  const onPdf = () => run(() => savePdf(report));

  function show(next) {
    setKind(next);
    clear();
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
      {outcome && <OutcomeBanner outcome={outcome} onPdf={onPdf} />}
      <Row>
        <Button grow icon="image" label="Save image" disabled={busy || undrawn} onPress={onImages} />
        <Button grow kind="primary" icon="document" label="Export PDF" disabled={busy} onPress={onPdf} />
      </Row>
    </Screen>
  );
}
