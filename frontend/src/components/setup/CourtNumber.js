import { footprint } from '@scorer/core/session/courtPlan';
import { View } from 'react-native';
import { layout, useTheme } from '../../styles/theme';
import { Type } from '../ui/Type';

/** The box that a court covers, in a drawing whose top left cell is `origin`. */
export function courtBox(court, cell, origin = { x: 0, y: 0 }) {
  const { x, y, width, height } = footprint(court);
  return {
    position: 'absolute',
    left: (x - origin.x) * cell,
    top: (y - origin.y) * cell,
    width: width * cell,
    height: height * cell,
  };
}

export function CourtNumber({ number, cell }) {
  const { colors } = useTheme();
  const size = Math.min(72, Math.max(26, cell));
  return (
    <View style={[layout.centred, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.navy }]}>
      <Type
        variant="figure"
        color="onNavy"
        allowFontScaling={false}
        style={{ fontSize: size / 2, lineHeight: size * 0.65 }}
      >
        {number}
      </Type>
    </View>
  );
}
