import { REFUSALS } from '@scorer/core/session/refusals';
import { decideListedResults } from '../../stores/teacher.actions';
import { dotted } from '../../text/format';
import { tabletName } from '../../text/labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Counts or dismisses at once the listed results of one group (see core/session/listedResults.js). */
export function ListedGroup({ state, group: { reason, results, mayCountAll, hasUnknownOptions }, open }) {
  const { basePoints, gapFactor, bonusValue } = results[0].options;
  const tablets = [...new Set(results.map(({ deviceId }) => tabletName(state, deviceId)))];
  const values = `Played with base points ${basePoints}, gap factor ${gapFactor} and bonus value ${bonusValue}`;
  const detail = dotted(`From ${tablets.join(', ')}`, hasUnknownOptions && `${values}, which this copy never had`);
  const ask = (verb, counted, message) =>
    open(Dialog, {
      title: `${verb} ${results.length} results?`,
      message,
      confirm: {
        label: `${verb} them`,
        kind: counted ? 'primary' : 'danger',
        run: () => decideListedResults(results, counted),
      },
    });
  return (
    <Banner tone="warning" title={`${results.length} results: ${REFUSALS[reason]}`} detail={detail}>
      <Button label="Dismiss all" onPress={() => ask('Dismiss', false, 'They will not count.')} />
      {mayCountAll && (
        <Button
          kind="primary"
          label="Count all"
          onPress={() => ask('Count', true, `${detail}. Each goes in where it was played.`)}
        />
      )}
    </Banner>
  );
}
