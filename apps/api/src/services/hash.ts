import { createHash, createHmac } from 'node:crypto';

/** For values that are few enough to try them all, such as codes and IP addresses. */
export const keyedHash = (secret: string, ...parts: string[]) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

/** A token is too long to guess and needs no key, so changing the secret signs nobody out. */
export const tokenHash = (token: string) => createHash('sha256').update(token).digest('base64url');
