import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Type } from './Type';

export function Pill({ label, tone = 'info', large, style }) {
  const { colors } = useTheme();
  const padding = large ? { paddingHorizontal: 14, paddingVertical: 5 } : { paddingHorizontal: 9, paddingVertical: 2 };
  return (
    <View style={[padding, { borderRadius: RADIUS.pill, backgroundColor: colors[`${tone}Soft`] }, style]}>
      <Type variant={large ? 'strong' : 'tag'} color={tone} numberOfLines={1}>
        {label}
      </Type>
    </View>
  );
}
