import { randomUUID } from 'node:crypto';
import { routes } from '../../routes';

class CallFailure extends Error {
  constructor({ status, body }, { method, path }) {
    super();
    Object.assign(this, { status, call: `${method} ${path}` }, body.error);
  }
}

const patterns = routes.map(({ endpoint }) => ({
  endpoint,
  pattern: new RegExp(`^${endpoint.method} ${endpoint.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
}));

export const endpointOf = ({ method, path }) =>
  patterns.find(({ pattern }) => pattern.test(`${method} ${path}`))?.endpoint;

export const carriesId = (endpoint) =>
  endpoint?.method === 'POST' &&
  !endpoint.preview &&
  !endpoint.upload &&
  !endpoint.path.startsWith('/auth/');

/** Calls the API over HTTP as one user. A refusal is thrown, with its status, code and fields. */
export class Client {
  /** Set by `signIn`, `openShop` and `hire`. */
  email;
  userId;
  memberId;

  constructor(server, tokens = {}) {
    this.server = server;
    this.tokens = tokens;
  }

  /** One request exactly as given, whatever its answer. */
  async send({ method, path, body }) {
    const asIs = body instanceof FormData;
    const response = await fetch(`${this.server.url}/api${path}`, {
      method,
      headers: {
        ...(this.tokens.token && { authorization: `Bearer ${this.tokens.token}` }),
        ...(!asIs && { 'content-type': 'application/json' }),
      },
      body: asIs || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const type = headers.get('content-type') ?? '';
    if (type.includes('event-stream'))
      return { status, headers, body: await response.body.cancel() };
    return {
      status,
      headers,
      body: type.includes('json')
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  async call(method, path, given) {
    const endpoint = endpointOf({ method, path });
    const request = {
      method,
      path,
      body: carriesId(endpoint) ? { id: randomUUID(), ...given } : given,
    };
    await this.server.beforeCall?.(request, this);
    const { tokens } = this;
    let response = await this.send(request);
    if (response.status === 401 && tokens.refreshToken) {
      const { refreshToken } = tokens;
      // Calls that are refused together share one refresh.
      tokens.next ??= new Client(this.server).post('/auth/refresh', { refreshToken });
      this.tokens = await tokens.next;
      response = await this.send(request);
    }
    if (response.status >= 400) throw new CallFailure(response, request);
    if (!endpoint.produces) endpoint.reply.parse(response.body);
    await this.server.afterCall?.(request, this, response);
    return response.body;
  }

  get = (path, query) => this.call('GET', query ? `${path}?${new URLSearchParams(query)}` : path);
  post = (path, body) => this.call('POST', path, body);
  put = (path, body) => this.call('PUT', path, body);
  patch = (path, body) => this.call('PATCH', path, body);
  delete = (path) => this.call('DELETE', path);

  /** Every row of a list, over all its pages. */
  async all(path, query = {}) {
    const { items, nextCursor: cursor } = await this.get(path, { limit: 500, ...query });
    return cursor ? [...items, ...(await this.all(path, { ...query, cursor }))] : items;
  }

  /** Opens the event stream. The returned array fills as events arrive, and gets `ended` at the end. */
  async listen() {
    const response = await fetch(`${this.server.url}/api/events`, {
      headers: { authorization: `Bearer ${this.tokens.token}` },
    });
    const events = [];
    const read = async () => {
      let unread = '';
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
        const blocks = (unread + text).split('\n\n');
        unread = blocks.pop();
        events.push(
          ...blocks
            .filter((block) => block.startsWith('data:'))
            .map((block) => JSON.parse(block.slice(5))),
        );
      }
    };
    const end = () => events.push({ topic: 'ended' });
    read().then(end, end);
    return events;
  }
}
