import getPort, { portNumbers } from 'get-port';

/** The port that a setting names, which must be free; without one, the first free port from `usual`. */
export async function choosePort(setting: string, value: string | undefined, usual: number) {
  if (!value?.trim()) return getPort({ port: portNumbers(usual, usual + 100) });

  const wanted = Number(value);
  if (!Number.isInteger(wanted) || wanted < 1 || wanted > 65535) {
    throw new Error(`${setting} must be a port number from 1 to 65535, not "${value}".`);
  }
  if ((await getPort({ port: wanted })) !== wanted) {
    throw new Error(`Port ${wanted} is taken. Stop what uses it, or set another ${setting}.`);
  }
  return wanted;
}
