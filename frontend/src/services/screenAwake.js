import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { reportError } from './errorReports';

/** Each is `{tag}`. Two holders may have the same tag. */
const holders = new Set();
/** Releasing fails while Android has no activity, so the library may still hold any of these. */
const tagsUsed = new Set();

const report = (error) => reportError(error, 'keep awake');

/** The library sets its flag only when it holds no tag, and an activity that Android has recreated has lost the flag. */
function holdAfresh() {
  for (const tag of tagsUsed) deactivateKeepAwake(tag).catch(report);
  for (const { tag } of holders) {
    tagsUsed.add(tag);
    activateKeepAwakeAsync(tag).catch(report);
  }
}

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag) {
  const holder = { tag };
  const resuming = AppState.addEventListener('change', (state) => state === 'active' && holdAfresh());
  holders.add(holder);
  holdAfresh();
  return () => {
    resuming.remove();
    holders.delete(holder);
    holdAfresh();
  };
}
