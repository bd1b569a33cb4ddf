import { SECOND, type VerifyReply, verifyReplySchema } from '@rdt/core';

import { Failure } from '../errors';
import { serviceAddress } from './service-address';

/**
 * An unknown token's account was deleted at some time, but its address may have signed in again
 * since, on another phone.
 */
export type DeletionReply = 'deleted' | 'unknownToken';

/** The only three requests that the app ever makes. Each rejects with a `Failure`. */
export interface AuthApi {
  requestCode(email: string): Promise<void>;
  verify(email: string, code: string): Promise<VerifyReply>;
  deleteAccount(token: string): Promise<DeletionReply>;
}

const TIMEOUT = 10 * SECOND;

/** The body's JSON, if that is what it is. */
function jsonIn(body: string): { error?: unknown } | null {
  try {
    return JSON.parse(body) as object | null;
  } catch {
    return null;
  }
}

async function send(path: string, init: RequestInit) {
  const url = serviceAddress() + path;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return {
      status: response.status,
      headers: response.headers,
      json: jsonIn(await response.text()),
    };
  } catch {
    throw new Failure('offline');
  } finally {
    clearTimeout(timer);
  }
}

/** For any reply but the ones that its request is documented to get. */
function failureOf({ status, headers, json }: Awaited<ReturnType<typeof send>>): Failure {
  if (status === 429) {
    const seconds = Number(headers.get('Retry-After')) || 60;
    return new Failure('rateLimited', { count: Math.ceil(seconds / 60) });
  }
  // A Wi-Fi sign-in page, say, answering in the service's place.
  const isStranger = status < 400 || status === 511;
  if (isStranger) return new Failure('offline');
  return new Failure(json?.error === 'undeliverable' ? 'undeliverable' : 'serviceUnavailable');
}

const post = (path: string, body: object) =>
  send(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

export const authApi: AuthApi = {
  async requestCode(email) {
    const reply = await post('/auth/code', { email });
    if (reply.status !== 204) throw failureOf(reply);
  },
  async verify(email, code) {
    const reply = await post('/auth/verify', { email, code });
    const { data: session } = verifyReplySchema.safeParse(reply.json);
    if (session) return session;
    throw reply.json?.error === 'invalid_code' ? new Failure('invalidCode') : failureOf(reply);
  },
  async deleteAccount(token) {
    const headers = { Authorization: `Bearer ${token}` };
    const reply = await send('/account', { method: 'DELETE', headers });
    if (reply.status === 204) return 'deleted';
    if (reply.json?.error === 'invalid_token') return 'unknownToken';
    throw failureOf(reply);
  },
};
