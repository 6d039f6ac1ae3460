import { CALL_TIMEOUT_MS, Refusal, type RefusalCode } from '@kitchen/core';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

/** The server said no. If the browser sent the call twice, this is the answer to the second. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** No answer came that we can read, so a write may or may not have been saved. */
export class NoReply extends Error {
  constructor(cause: unknown) {
    super('No reply from the server. Check the connection and try again.', { cause });
  }
}

export function refusalIn(error: unknown, code?: RefusalCode): Refusal | undefined {
  if (!(error instanceof Refused)) return undefined;
  return code === undefined || error.refusal.code === code ? error.refusal : undefined;
}

/** Whether a write that failed this way could have been saved all the same. */
export function leavesDoubt(error: unknown): boolean {
  return (refusalIn(error)?.code ?? 'internal') === 'internal';
}

export interface ClientOptions {
  serverUrl: string;
  token: () => string | undefined;
  onSignedOut: () => void;
}

export function createClient({ serverUrl, token, onSignedOut }: ClientOptions) {
  const http = create({ baseURL: serverUrl, timeout: CALL_TIMEOUT_MS });

  async function call<Reply>(shape: ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    const bearer = token();
    try {
      const headers = bearer ? { Authorization: `Bearer ${bearer}` } : {};
      const response = await http.request<unknown>({ ...request, headers });
      return shape.parse(response.data);
    } catch (error) {
      // A proxy's error page or a Wi-Fi portal is no word from our server.
      const { data: refusal } = Refusal.safeParse(isAxiosError(error) && error.response?.data);
      if (!refusal) throw new NoReply(error);
      // A late answer to an earlier token must not sign out whoever is here now.
      if (refusal.code === 'signed_out' && bearer && bearer === token()) onSignedOut();
      throw new Refused(refusal);
    }
  }

  return {
    get: <Reply>(url: string, shape: ZodType<Reply>, options?: AxiosRequestConfig) =>
      call(shape, { ...options, url }),
    post: <Reply>(url: string, shape: ZodType<Reply>, data: object) =>
      call(shape, { method: 'POST', url, data }),
    put: <Reply>(url: string, shape: ZodType<Reply>, data: object) =>
      call(shape, { method: 'PUT', url, data }),
  };
}

export type Client = ReturnType<typeof createClient>;
