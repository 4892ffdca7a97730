import type { z } from 'zod';
import type { Topic } from '../events';
import type { Permission } from '../permissions';

/** Anyone; anyone signed in; any member of a business; or a member with one of the permissions. */
export type Access = 'public' | 'user' | 'member' | readonly Permission[];

/** One route, declared once for the server's checks, the app's types and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`. The parameter `:month` is a month; any other is a uuid. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** The changes after which a device reads this again. */
  topics?: readonly Topic[];
  /** A POST that writes nothing, and so carries no client id. */
  preview?: true;
  /** Takes a multipart `file` in place of a JSON body. */
  upload?: true;
  /** The media type of a reply that is not JSON. */
  produces?: string;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared) => declared;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Params<E extends Endpoint> = [ParamNames<E['path']>] extends [never]
  ? unknown
  : { params: Record<ParamNames<E['path']>, string> };

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = Params<E> &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown);

/** What a handler receives, once it has been checked. */
export type InputOf<E extends Endpoint> = Params<E> &
  (E extends { query: z.ZodType } ? { query: z.output<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.output<E['body']> } : unknown);

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export const fillPath = (path: string, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
