import { useEffect } from 'react';
import { Banner, Problem } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { ListCard } from '../components/ui/ListCard';
import { Screen, Scroller } from '../components/ui/Screen';
import { useAction } from '../hooks/useAction';
import { useDialog } from '../hooks/useDialog';
import { useFragment } from '../hooks/useFragment';
import { useEntering } from '../hooks/useEntering';
import { TO_HOME } from '../navigation/moves';
import { deleteCopy, downloadCopy, fetchCopy, useCopies, watchCopies } from '../stores/copies.store';
import { HOME_HUB } from '../stores/device';
import { dotted, moment, plural } from '../text/format';

const WRONG_LINK = {
  icon: 'warning',
  title: 'This is not the whole of the teacher’s link',
  detail: 'The server prints it when it starts. Open it in a browser, with all that follows the #.',
};
const NO_COPIES = {
  icon: 'file',
  title: 'No copies yet',
  detail: 'Every session that uses this server is copied here as it changes.',
};

function CopyRow({ copy, run, open }) {
  const { enterSaved } = useEntering(open);
  const detail = dotted(
    plural(copy.players, 'player'),
    plural(copy.results, 'result'),
    `Copied ${moment(copy.copiedAt)}`,
  );
  const question = {
    title: `Delete the copy of ${copy.name}?`,
    message:
      'It is erased from the server. This cannot be undone. A tablet that still has the session copies it again.',
    confirm: { label: 'Delete copy', kind: 'danger', run: () => deleteCopy(copy) },
  };
  return (
    <ListCard
      testID="copy-row"
      title={copy.name}
      detail={detail}
      onPress={() => run(() => enterSaved(() => fetchCopy(copy)))}
    >
      <Button
        kind="plain"
        iconOnly
        icon="download"
        label={`Download ${copy.name}`}
        onPress={() => run(() => downloadCopy(copy))}
      />
      <Button
        kind="plain"
        iconOnly
        icon="remove"
        label={`Delete ${copy.name}`}
        onPress={() => open(Dialog, question)}
      />
    </ListCard>
  );
}

/** What the teacher's link opens. */
export function CopiesScreen() {
  const secret = useFragment();
  const canAsk = Boolean(secret && HOME_HUB);
  const { isConnected, copies, refusal } = useCopies();
  const { run, busy, problem } = useAction();
  const [dialog, open] = useDialog();
  useEffect(() => (canAsk ? watchCopies(secret) : undefined), [canAsk, secret]);

  const isWrongLink = !canAsk || refusal !== null;
  return (
    <Screen narrow>
      <Header label="Teacher’s link" title="Copies on the server" back={TO_HOME} />
      <Scroller>
        <Problem message={problem} />
        {isWrongLink && <EmptyState {...WRONG_LINK} />}
        {!isWrongLink && isConnected === false && (
          <Banner tone="warning" icon="offline" title="The server cannot be reached" detail="Still trying." />
        )}
        {!isWrongLink && isConnected !== false && !copies && <EmptyState busy title="Connecting…" />}
        {copies?.length === 0 && <EmptyState {...NO_COPIES} />}
        {copies?.length > 0 && (
          <Banner
            title={busy ? 'Fetching the copy…' : 'Tap a session to run it here'}
            detail="A tablet that runs it now turns read-only."
          />
        )}
        {copies?.map((copy) => (
          <CopyRow key={copy.id} copy={copy} run={run} open={open} />
        ))}
      </Scroller>
      {dialog}
    </Screen>
  );
}
