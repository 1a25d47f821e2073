import { isRefused } from '../../stores/outcome';
import { plural } from '../../text/format';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const PHOTOS_ADVICE = 'Saving an image needs that permission. You can allow it in Settings, or export a PDF instead.';

/** What became of an export. A PDF or a CSV file that worked needs no word: the system shows it. */
export function OutcomeBanner({ outcome, onPdf }) {
  const { refusal, message, value: images } = outcome;
  if (refusal === 'photosDenied' || refusal === 'tooManyImages') {
    return (
      <Banner tone="warning" title={message} detail={refusal === 'photosDenied' && PHOTOS_ADVICE}>
        <Button label="Export as PDF instead" onPress={onPdf} />
      </Banner>
    );
  }
  if (isRefused(outcome)) return <Banner tone="danger" title={message} />;
  if (!images) return null;
  const { count, total, destination } = images;
  const saved = `${plural(total, 'image')} saved to ${destination}`;
  if (count < total) return <Banner tone="warning" title={`Stopped: ${count} of ${saved}`} />;
  return <Banner tone="success" title={saved} />;
}
