import type { z } from 'zod';

export interface CallSpec {
  route: `${'get' | 'post' | 'put' | 'patch' | 'delete'} /${string}`;
  summary: string;
  description?: string;
  /** Needs no session. */
  public?: true;
  /** The path's parameters, together with the query (get, delete) or the body. */
  input?: z.ZodType<object>;
  /** Without one, the reply is `{}`. */
  output?: z.ZodType<object>;
}

export type Calls = Record<string, CallSpec>;

/** What a caller gives, before defaults are filled in. */
export type Given<Spec> = Spec extends { input: infer Schema }
  ? z.input<Schema>
  : void;

/** What a handler gets. */
export type Taken<Spec> = Spec extends { input: infer Schema }
  ? z.output<Schema>
  : unknown;

export type Reply<Spec> = Spec extends { output: infer Schema }
  ? z.output<Schema>
  : void;
