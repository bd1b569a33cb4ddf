import { SECOND, type VerifyReply, verifyReplySchema } from '@rdt/core';

import { Failure } from '../errors';
import { serviceAddress } from './service-address';

/** The only three requests that the app ever makes. Each rejects with a `Failure`. */
export interface AuthApi {
  requestCode(email: string): Promise<void>;
  verify(email: string, code: string): Promise<VerifyReply>;
  /** Resolves too when the account is gone already. */
  deleteAccount(token: string): Promise<void>;
}

const TIMEOUT = 10 * SECOND;

/** Resolves with the reply's text on success, and with null on a 401. */
async function send(path: string, init: RequestInit): Promise<string | null> {
  const url = serviceAddress() + path;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  let response: Response;
  let body: string;
  try {
    response = await fetch(url, { ...init, signal: controller.signal });
    body = await response.text();
  } catch {
    throw new Failure('offline');
  } finally {
    clearTimeout(timer);
  }
  if (response.ok) return body;
  if (response.status === 401) return null;
  if (response.status !== 429) throw new Failure('serviceUnavailable');
  const seconds = Number(response.headers.get('Retry-After')) || 60;
  throw new Failure('rateLimited', { count: Math.ceil(seconds / 60) });
}

const post = (path: string, body: object) =>
  send(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

export const authApi: AuthApi = {
  async requestCode(email) {
    if ((await post('/auth/code', { email })) === null) throw new Failure('serviceUnavailable');
  },
  async verify(email, code) {
    const body = await post('/auth/verify', { email, code });
    if (body === null) throw new Failure('invalidCode');
    try {
      return verifyReplySchema.parse(JSON.parse(body));
    } catch {
      // A Wi-Fi sign-in page, say, answering in the service's place.
      throw new Failure('offline');
    }
  },
  async deleteAccount(token) {
    await send('/account', { method: 'DELETE', headers: { Authorization: `Bearer ${token}` } });
  },
};
