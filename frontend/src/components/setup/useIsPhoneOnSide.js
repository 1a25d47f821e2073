import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../styles/theme';

/** A phone in landscape has no height for rows of controls, so Setup puts them in columns. */
export function useIsPhoneOnSide() {
  const { phone } = useTheme();
  const { width, height } = useWindowDimensions();
  // An open keyboard can leave an upright phone's window a little wider than it is tall.
  return phone && width > height * 1.5;
}
