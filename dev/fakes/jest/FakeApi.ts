/** An in-memory API, typed by the generated schema. It stores and returns data, and applies no rules. */
import type { Socket } from 'socket.io-client';

import type { Schemas } from '@/src/api/client';
import type { Transport } from '@/src/api/connection';
import type { ErrorBody } from '@/src/api/errors';
import type { paths } from '@/src/api/schema';
import type { ClientEvents } from '@/src/api/socket';

import { FakeSocket } from './FakeSocket';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Value> = Value extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : void;
type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonOf<NonNullable<Body>>
  : never;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
}

interface Route {
  method: string;
  pattern: RegExp;
  respond: (request: FakeRequest<never>) => unknown;
}

/** Builds the refusal that a handler returns in place of its data. */
export function createErrorResponse(
  status: number,
  code: string,
  details: ErrorBody['details'] = {},
): Response {
  const body: ErrorBody = { code, message: code, fieldErrors: {}, details };
  return new Response(JSON.stringify(body), { status });
}

export class FakeApi implements Transport {
  readonly baseUrl = 'http://api.test';
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  isReachable = true;
  user: Schemas['User'] = {
    id: '00000000-0000-4000-8000-000000000001',
    role: 'user',
    name: 'Maryam',
    phone: null,
    email: 'maryam@example.com',
    city: null,
    countryCode: 'AE',
    language: 'en',
    createdAt: '2027-01-01T08:00:00+00:00',
    dataDeletedAt: null,
  };
  savedItems: Schemas['SavedItem'][] = [];
  private readonly routes: Route[] = [];
  private readonly eventResponders = new Map<
    string,
    (payload: never) => unknown
  >();

  constructor() {
    this.addRoute('get', '/auth/methods', () => ({ phone: true }));
    this.addRoute('post', '/auth/request-code', () => ({
      resendDelaySeconds: 30,
    }));
    this.addRoute('post', '/auth/verify', () => ({
      token: 'token',
      user: this.user,
    }));
    this.addRoute('post', '/auth/sign-out', () => undefined);
    this.addRoute('get', '/me', () => this.user);
    this.addRoute(
      'patch',
      '/me',
      ({ body }) => (this.user = { ...this.user, ...body }),
    );
    this.addRoute('get', '/me/data-deletion', () => ({ deletion: null }));
    this.addRoute('get', '/saved-items', () => ({
      items: this.savedItems,
      nextCursor: null,
    }));
    this.addRoute('post', '/saved-items', ({ body }) => {
      const item = {
        id: crypto.randomUUID(),
        refId: null,
        createdAt: new Date().toISOString(),
        ...body,
      };
      this.savedItems.unshift(item);
      return item;
    });
    this.addRoute('delete', '/saved-items/{item_id}', ({ params }) => {
      this.savedItems = this.savedItems.filter(
        (item) => item.id !== params.item_id,
      );
    });
  }

  /** Adds or replaces a route. A path without a route answers 404. */
  addRoute<Path extends keyof paths, RouteMethod extends Method>(
    method: RouteMethod,
    path: Path,
    respond: (
      request: FakeRequest<RequestBody<paths[Path][RouteMethod]>>,
    ) =>
      | ResponseBody<paths[Path][RouteMethod]>
      | Response
      | Promise<ResponseBody<paths[Path][RouteMethod]> | Response>,
  ): void {
    this.routes.unshift({
      method,
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      respond,
    });
  }

  /** Sets the acknowledgement of a client event. */
  addEvent<Name extends keyof ClientEvents & string>(
    name: Name,
    respond: (
      payload: ClientEvents[Name]['payload'],
    ) => { data: ClientEvents[Name]['result'] } | { error: ErrorBody },
  ): void {
    this.eventResponders.set(name, respond);
  }

  findRequests(method: Method, path: string): FakeRequest[] {
    return this.requests.filter(
      (request) => request.method === method && request.path === path,
    );
  }

  fetch: Transport['fetch'] = async (request) => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const { pathname: path, searchParams } = new URL(request.url);
    const method = request.method.toLowerCase();
    const route = this.routes.find(
      (entry) => entry.method === method && entry.pattern.test(path),
    );
    const text = await request.text();
    const fakeRequest = {
      method,
      path,
      params: { ...route?.pattern.exec(path)?.groups },
      query: Object.fromEntries(searchParams),
      body: (text ? JSON.parse(text) : undefined) as never,
    };
    this.requests.push(fakeRequest);
    const result = route
      ? await route.respond(fakeRequest)
      : createErrorResponse(404, 'not_found');
    if (result instanceof Response) {
      return result;
    }
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  };

  createSocket: Transport['createSocket'] = (url) => {
    const socket = new FakeSocket(url, this.eventResponders);
    this.sockets.push(socket);
    void Promise.resolve().then(() => this.isReachable && socket.connect());
    return socket as unknown as Socket;
  };
}
