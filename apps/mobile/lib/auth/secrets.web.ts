export const readSecret = async (key: string) => localStorage.getItem(key);

export const writeSecret = async (key: string, value: string | null) =>
  value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value);
