import { SignedIn } from '@kitchen/core';

/** GETs a path, or POSTs `body` to it. Throws on a refusal. */
export type Call = (path: string, body?: object) => Promise<unknown>;

export function caller(url: string, token?: string): Call {
  return async (path, body) => {
    const response = await fetch(new URL(path, url), {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
    return response.json() as Promise<unknown>;
  };
}

export async function signIn(url: string, { name, pin }: { name: string; pin: string }) {
  const { token } = SignedIn.parse(await caller(url)('/auth/signin', { name, pin }));
  return { token, call: caller(url, token) };
}
