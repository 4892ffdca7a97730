import { authApi } from '@erp/core/api/auth';
import { fillPath, type Endpoint, type ReplyOf, type RequestOf } from '@erp/core/api/endpoint';
import type { Tokens } from '@erp/core/schemas/auth';
import axios from 'axios';
import { CallFailure, hasStatus, isUnreachable, toCallFailure } from './errors';

const CALL_TIMEOUT_MS = 15_000;

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** For a write that changes nothing else on show, such as a draft saved while typing. */
  quiet?: boolean;
  /** The multipart body of an upload. */
  form?: FormData;
  /** For a reply that is not JSON. */
  responseType?: 'text' | 'arraybuffer';
}

export interface AnyRequest extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The request can be left out where nothing in it is required. */
export type RequestArgs<Request, Rest extends unknown[] = []> = object extends Request
  ? [request?: Request, ...Rest]
  : [request: Request, ...Rest];

/** Where one user's tokens are kept. */
export interface TokenVault {
  read(): Promise<Tokens | null>;
  /** Null means that the server has ended the session. */
  write(tokens: Tokens | null): Promise<void>;
}

interface ClientOptions {
  /** The server's address, without `/api`. */
  address: () => string;
  vault?: TokenVault;
  /** Runs a refresh while nothing else that shares the vault, such as another tab, runs one. */
  exclusively?: <Result>(job: () => Promise<Result>) => Promise<Result>;
  onWritten?: () => void;
  onUnreachable?: () => void;
}

export function createApiClient(options: ClientOptions) {
  const { address, vault, exclusively = (job) => job() } = options;
  const http = axios.create({ timeout: CALL_TIMEOUT_MS });
  http.interceptors.request.use((config) => Object.assign(config, { baseURL: `${address()}/api` }));
  http.interceptors.response.use(undefined, (failure) => {
    const error = toCallFailure(failure);
    if (isUnreachable(error)) options.onUnreachable?.();
    throw error;
  });

  async function exchange<Reply>(endpoint: Endpoint, request: AnyRequest, token?: string) {
    const { data } = await http.request<Reply>({
      method: endpoint.method,
      url: fillPath(endpoint.path, request.params),
      params: request.query,
      data: request.form ?? request.body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(request.form && { 'Content-Type': 'multipart/form-data' }),
      },
      signal: request.signal,
      timeout: request.timeoutMs,
      responseType: request.responseType,
    });
    if (endpoint.produces || request.responseType || typeof data === 'object') return data;
    // A hotspot answers every call with its own page, which must not be stored as a reply.
    options.onUnreachable?.();
    throw new CallFailure(0, {
      code: 'unreachable',
      message: 'The reply did not come from the API',
    });
  }

  async function renew(refused: Tokens): Promise<Tokens | null> {
    const stored = (await vault?.read()) ?? null;
    if (stored?.token !== refused.token) return stored;
    const body = { refreshToken: refused.refreshToken };
    const renewed = await exchange<Tokens>(authApi.refresh, { body }).catch((error: unknown) => {
      if (hasStatus(error, 401)) return null;
      throw error;
    });
    // A sign-in or sign-out during the call is newer than its answer.
    const latest = (await vault?.read()) ?? null;
    if (latest?.token !== refused.token) return latest;
    await vault?.write(renewed);
    return renewed;
  }

  let renewal: Promise<Tokens | null> | undefined;

  /** Runs an attempt with the bearer token, and once more with a new one if it is refused. */
  async function withToken<Result>(attempt: (token?: string) => Promise<Result>) {
    const tokens = await vault?.read();
    try {
      return await attempt(tokens?.token);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (!tokens) {
        await vault?.write(null);
        throw error;
      }
      renewal ??= exclusively(() => renew(tokens)).finally(() => (renewal = undefined));
      const renewed = await renewal;
      if (!renewed) throw error;
      return attempt(renewed.token);
    }
  }

  /** `call` without the request's type, for code that serves any endpoint. */
  async function send<E extends Endpoint>(endpoint: E, request: AnyRequest = {}) {
    const attempt = (token?: string) => exchange<ReplyOf<E>>(endpoint, request, token);
    const reply = await (endpoint.access === 'public' ? attempt() : withToken(attempt));
    if (endpoint.method !== 'GET' && !endpoint.preview && !request.quiet) options.onWritten?.();
    return reply;
  }

  const call = <E extends Endpoint>(
    endpoint: E,
    ...[request]: RequestArgs<RequestOf<E> & CallOptions>
  ): Promise<ReplyOf<E>> => send(endpoint, request as AnyRequest | undefined);

  return { call, send, withToken };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function memoryVault(tokens: Tokens | null): TokenVault {
  return {
    read: () => Promise.resolve(tokens),
    write: (next) => Promise.resolve(void (tokens = next)),
  };
}
