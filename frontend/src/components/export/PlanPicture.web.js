import { planBounds } from '@scorer/core/session/courtPlan';
import { planSvg } from '../../reports/planSvg';

/** A browser shows the PDF's drawing: its Skia is a download of megabytes, from a server that may be down. */
export function PlanPicture({ plan, cell }) {
  const { width, height } = planBounds(plan);
  const source = `data:image/svg+xml,${encodeURIComponent(planSvg(plan))}`;
  return <img alt="The court plan" src={source} width={width * cell} height={height * cell} />;
}
