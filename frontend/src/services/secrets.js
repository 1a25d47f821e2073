import * as SecureStore from 'expo-secure-store';

/** On iOS these go into a backup, and come back with it on any iPad. */
export const secrets = {
  get: (name) => SecureStore.getItemAsync(name),
  set: (name, value) => SecureStore.setItemAsync(name, value),
  remove: (name) => SecureStore.deleteItemAsync(name),
};

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const onThisDevice = (name) => `${name}.this-device`;

/** These never reach another tablet. */
export const deviceSecrets = {
  async get(name) {
    await moveOutOfBackups(name);
    return secrets.get(onThisDevice(name));
  },
  set: (name, value) => SecureStore.setItemAsync(onThisDevice(name), value, THIS_DEVICE_ONLY),
};

/** Version 1.0 kept it among `secrets`. Writing over an item keeps its accessibility, so it moves to a new name. */
async function moveOutOfBackups(name) {
  const earlier = await secrets.get(name);
  if (!earlier) return;
  await deviceSecrets.set(name, earlier);
  await secrets.remove(name);
}
