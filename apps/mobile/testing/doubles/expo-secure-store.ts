export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = { items: new Map<string, string>(), locked: false };

function itemsFor(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (keychain.locked) throw new Error('User interaction is not allowed');
  return keychain.items;
}

export const getItemAsync = async (key: string) => itemsFor(key).get(key) ?? null;
export const setItemAsync = async (key: string, value: string) =>
  void itemsFor(key).set(key, value);
export const deleteItemAsync = async (key: string) => void itemsFor(key).delete(key);
