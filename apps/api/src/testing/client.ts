/** Calls a service over HTTP, as the app does. */
export function clientOf(url: string, headers: Record<string, string> = {}) {
  async function call(path: string, init: RequestInit = {}) {
    const response = await fetch(url + path, { ...init, headers: { ...headers, ...init.headers } });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? JSON.parse(text) : text;
    return { status: response.status, headers: response.headers, body };
  }
  const post = (path: string, body: string) =>
    call(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body });

  return {
    call,
    post,
    requestCode: (email: string) => post('/auth/code', JSON.stringify({ email })),
    verify: (email: string, code: string) => post('/auth/verify', JSON.stringify({ email, code })),
    deleteAccount: (token: string) =>
      call('/account', { method: 'DELETE', headers: { authorization: `Bearer ${token}` } }),
  };
}

export type Client = ReturnType<typeof clientOf>;

/** Settings under which no rate limit is reached. */
export const NO_LIMITS = {
  LIMIT_CODES_PER_ADDRESS: '1000000',
  LIMIT_CODES_PER_CLIENT: '1000000',
  LIMIT_GUESSES_PER_ADDRESS: '1000000',
  LIMIT_GUESSES_PER_CLIENT: '1000000',
};
