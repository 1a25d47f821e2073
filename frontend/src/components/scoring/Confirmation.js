import { useContext } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '../../styles/theme';
import { Overlay } from '../ui/Overlay';
import { LEAST_PANE_HEIGHT, PaneHeight } from './PaneDialog';
import { ResultSheet } from './ResultSheet';
import { useOwnMatch } from './useOwnMatch';

/** The result sheet at the present score. It covers only its own court, unless that is too low to show Submit. */
export function Confirmation({ matchId, players, onClose }) {
  const paneHeight = useContext(PaneHeight);
  const sheet = <ResultSheet match={useOwnMatch(matchId)} players={players} onClose={onClose} />;
  if (paneHeight === null || paneHeight >= LEAST_PANE_HEIGHT) return sheet;
  return (
    <Overlay label="Confirm the result" onClose={onClose}>
      <GestureHandlerRootView style={layout.fill}>{sheet}</GestureHandlerRootView>
    </Overlay>
  );
}
