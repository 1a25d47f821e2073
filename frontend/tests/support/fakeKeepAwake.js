// expo-keep-awake as on Android. The tags outlive an activity, and only the first one sets the flag on its window.
const tags = new Set();
let activity = { keepsScreenOn: false };

function currentActivity() {
  if (!activity) throw new Error('The current activity is no longer available');
  return activity;
}

export const activateKeepAwakeAsync = jest.fn(async (tag) => {
  const current = currentActivity();
  if (tags.size === 0) current.keepsScreenOn = true;
  tags.add(tag);
});

export const deactivateKeepAwake = jest.fn(async (tag) => {
  const current = currentActivity();
  if (tags.delete(tag) && tags.size === 0) current.keepsScreenOn = false;
});

export const destroyActivity = () => (activity = null);
export const createActivity = () => (activity = { keepsScreenOn: false });
export const isScreenKeptOn = () => activity.keepsScreenOn;
