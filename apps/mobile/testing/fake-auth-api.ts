import type { AuthApi } from '../lib/auth/auth-api';
import { Failure } from '../lib/errors';
import { NOW } from './records';

export const RIGHT_CODE = '123456';

/** A sign-in service that accepts one code, and can be set to time out. */
export function fakeAuthApi() {
  const server = { timesOut: false, calls: [] as string[], signIns: 0 };
  function reach(call: string) {
    if (server.timesOut) throw new Failure('offline');
    server.calls.push(call);
  }
  const api: AuthApi = {
    requestCode: async (email) => reach(`code ${email}`),
    async verify(email, code) {
      reach(`verify ${email}`);
      if (code !== RIGHT_CODE) throw new Failure('invalidCode');
      const serial = ++server.signIns;
      return { token: `token-${serial}`, user: { id: `user-${serial}`, email, createdAt: NOW } };
    },
    async deleteAccount(token) {
      reach(`delete ${token}`);
      return 'deleted';
    },
  };
  return { api, server };
}
