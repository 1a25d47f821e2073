import { explain } from '../../stores/outcome';
import { scoreRemark } from '../../text/results';
import { Banner } from '../ui/Banner';

const waitsForRoom = ({ refusal }) => refusal === 'tooManyUndecided';

export const canSubmit = (forecast) => !forecast.refusal || forecast.isListed || waitsForRoom(forecast);

function consequenceOf(forecast) {
  if (forecast.isListed) return 'Submit sends this result to the teacher. It gives no points unless they count it.';
  return waitsForRoom(forecast) ? 'Ask the teacher to check them. This result gives no points now.' : null;
}

/** What a pair should know before Submit: why the result would give no points, and whether its score is unusual. */
export function ResultNotes({ forecast, scores, winningScore, isTyped }) {
  const refusal = isTyped && forecast.refusal === 'draw' ? 'editedDraw' : forecast.refusal;
  const remark = canSubmit(forecast) && scoreRemark(scores, winningScore);
  return (
    <>
      {refusal && <Banner tone="warning" title={explain(refusal)} detail={consequenceOf(forecast)} />}
      {remark && <Banner {...remark} detail="You can still submit this score." />}
    </>
  );
}
