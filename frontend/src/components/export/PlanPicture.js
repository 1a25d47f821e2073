import { planBounds } from '@scorer/core/session/courtPlan';
import { useMemo } from 'react';
import { Image, View } from 'react-native';
import { layout, useTheme } from '../../styles/theme';
import { CourtNumber, courtBox } from '../setup/CourtNumber';
import { planImage } from '../setup/hallDrawings';

/** The numbered courts, drawn by Skia at `cell` points to a cell of the hall. */
export function PlanPicture({ plan, cell }) {
  const { colors } = useTheme();
  const bounds = planBounds(plan);
  const uri = useMemo(() => planImage(plan, 2 * cell, colors), [plan, cell, colors]);
  const size = { width: bounds.width * cell, height: bounds.height * cell };
  return (
    <View style={size}>
      <Image aria-label="The court plan" source={{ uri }} fadeDuration={0} style={size} />
      {plan.map((court) => (
        <View key={court.id} style={[courtBox(court, cell, bounds), layout.centred]}>
          <CourtNumber number={court.number} cell={cell} />
        </View>
      ))}
    </View>
  );
}
