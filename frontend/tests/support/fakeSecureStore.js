// expo-secure-store as on iOS, where writing over an item changes its value and keeps its accessibility.
export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** By name, each `{value, accessibility}`. */
const items = new Map();

function checked(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore');
  return name;
}

export const getItemAsync = async (name) => items.get(checked(name))?.value ?? null;
export const deleteItemAsync = async (name) => void items.delete(checked(name));
export const setItemAsync = jest.fn(async (name, value, { keychainAccessible = WHEN_UNLOCKED } = {}) => {
  items.set(checked(name), { value, accessibility: items.get(name)?.accessibility ?? keychainAccessible });
});

/** Leaves what a backup would bring to another iPad. */
export function restoreOnAnotherTablet() {
  for (const [name, { accessibility }] of items) {
    if (accessibility === WHEN_UNLOCKED_THIS_DEVICE_ONLY) items.delete(name);
  }
}

export const eraseAll = () => items.clear();
