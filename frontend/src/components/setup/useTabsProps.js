import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { STACK_PROPS } from '../../navigation/stackOptions';
import { layout, useTheme } from '../../styles/theme';
import { SetupTabBar } from './SetupTabBar';

/** A device detaches the other tabs. A browser only stacks them behind, where they show and can take the focus. */
const HIDDEN = Platform.select({ web: { visibility: 'hidden' } });

function TabPage({ children }) {
  const focused = useIsFocused();
  return <View style={[layout.fill, !focused && HIDDEN]}>{children}</View>;
}

/** The props of Setup's tab navigator. */
export function useTabsProps() {
  const { phoneOnSide: atSide } = useTheme();
  return {
    backBehavior: 'none',
    screenOptions: { ...STACK_PROPS.screenOptions, tabBarPosition: atSide ? 'left' : 'bottom' },
    screenLayout: (props) => <TabPage>{STACK_PROPS.screenLayout(props)}</TabPage>,
    tabBar: (props) => <SetupTabBar {...props} atSide={atSide} />,
  };
}
