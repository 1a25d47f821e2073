import { View } from 'react-native';
import { layout, themedStyles, useTheme } from '../../styles/theme';
import { TARGET } from '../../styles/tokens';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { Type } from './Type';

const useStyles = themedStyles(({ colors, phone }) => ({
  step: { flex: 1, minWidth: 0, minHeight: TARGET, flexDirection: phone ? 'column' : 'row', gap: phone ? 2 : 8 },
  number: { width: 30, height: 30, borderRadius: 15, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));

/** Numbered steps. An earlier one can be tapped to go back to it. */
export function Stepper({ labels, current, onBackTo }) {
  const styles = useStyles();
  const { phone } = useTheme();
  return (
    <Row gap={0.5}>
      {labels.map((label, index) => {
        const Step = index < current ? Touchable : View;
        const tappable = index < current && {
          repeats: true,
          'aria-label': `Back to step ${index + 1}: ${label}`,
          onPress: () => onBackTo(index),
        };
        return (
          <Step key={index} {...tappable} style={[styles.step, layout.centred]}>
            <View style={[styles.number, layout.centred, index <= current && styles.reached]}>
              <Type variant="tag" color={index <= current ? 'onSolid' : 'muted'}>
                {index + 1}
              </Type>
            </View>
            <Type
              variant={phone ? 'tag' : 'strong'}
              color={index <= current ? 'text' : 'muted'}
              numberOfLines={1}
              style={{ flexShrink: 1, maxWidth: '100%' }}
            >
              {label}
            </Type>
          </Step>
        );
      })}
    </Row>
  );
}
