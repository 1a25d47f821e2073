import { fullName } from '@scorer/core/rules/names';
import { playerOf } from '@scorer/core/session/state';
import { restorePlayer, setAbsent } from '../../stores/roster.actions';
import { dotted, plural } from '../../text/format';
import { poolLabelOf } from '../../text/labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

function ImportedBanner({ preview: { players, moves, skipped } }) {
  const title = dotted(
    players.length > 0 && `${plural(players.length, 'player')} imported`,
    moves.length > 0 && `${plural(moves.length, 'player')} moved`,
  );
  return <Banner tone="success" title={title} detail={skipped > 0 && `${plural(skipped, 'row')} skipped`} />;
}

/**
 * What was last done to the class, with its undo. `notice` is `{kind: 'imported', preview}`, or
 * `{kind: 'deleted' | 'restored' | 'absent', player}`. `run` is useAction's, and `onChange` gets the next notice.
 */
export function RosterNotice({ notice: { kind, preview, player }, state, run, onChange }) {
  if (kind === 'imported') return <ImportedBanner preview={preview} />;
  if (kind === 'deleted') {
    const undo = () =>
      run(
        () => restorePlayer(player),
        () => onChange({ kind: 'restored', player }),
      );
    return (
      <Banner icon="remove" title={`${fullName(player)} was deleted`}>
        <Button label="Undo" onPress={undo} />
      </Banner>
    );
  }
  const current = playerOf(state, player.id);
  if (!current) return null;
  if (kind === 'restored') {
    const detail = dotted(
      state.pools.length > 0 && poolLabelOf(state.pools, current.poolId),
      state.session.status !== 'setup' && plural(current.points, 'point'),
    );
    return <Banner tone="success" title={`${fullName(current)} is back`} detail={detail} />;
  }
  return (
    current.isAbsent && (
      <Banner title={`${fullName(current)} is marked absent`}>
        <Button label="Undo" onPress={() => run(() => setAbsent(player.id, false))} />
      </Banner>
    )
  );
}
