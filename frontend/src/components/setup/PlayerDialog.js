import { LIMITS } from '@scorer/core/limits';
import { tidyText } from '@scorer/core/rules/names';
import { GENERAL_POOL, poolLabel } from '@scorer/core/rules/pools';
import { useRef, useState } from 'react';
import { FIELDS_INVALID } from '../../stores/outcome';
import { useSessionPart } from '../../stores/session.store';
import { savePlayer } from '../../stores/roster.actions';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Segments } from '../ui/Segments';

/** Edits `player`, or adds one. */
export function PlayerDialog({ player, onClose }) {
  const pools = useSessionPart((state) => state.pools);
  const [lastName, setLastName] = useState(player?.lastName ?? '');
  const [firstName, setFirstName] = useState(player?.firstName ?? '');
  const [poolId, setPoolId] = useState(player?.poolId ?? null);
  const [tried, setTried] = useState(false);
  const firstNameInput = useRef(null);
  const error = tidyText(lastName) === '' && 'Enter a last name, or a team’s name';

  function run() {
    setTried(true);
    if (error) return FIELDS_INVALID;
    return savePlayer({ id: player?.id, lastName: tidyText(lastName), firstName: tidyText(firstName), poolId });
  }

  const options = [...pools, GENERAL_POOL].map((pool) => ({ value: pool.id, label: poolLabel(pool) }));
  const name = { maxLength: LIMITS.nameLength, autoCapitalize: 'words' };
  return (
    <Dialog title={player ? 'Edit the player' : 'New player'} confirm={{ label: 'Save player', run }} onClose={onClose}>
      {(submit) => (
        <>
          <Field
            {...name}
            label="Last name"
            autoFocus
            error={tried && error}
            value={lastName}
            onChangeText={setLastName}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => firstNameInput.current.focus()}
          />
          <Field
            {...name}
            ref={firstNameInput}
            label="First name"
            hint="Leave it empty for a team."
            value={firstName}
            onChangeText={setFirstName}
            onSubmitEditing={submit}
          />
          {pools.length > 0 && <Segments label="Pool" options={options} value={poolId} onChange={setPoolId} />}
        </>
      )}
    </Dialog>
  );
}
