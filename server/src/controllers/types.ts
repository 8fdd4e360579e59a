import type { Profile } from '@eqt/core/api/accounts';
import type { Reply, Taken } from '@eqt/core/api/contract/types';
import type { Request, Response } from 'express';
import type { Services } from '../lib/services';

type Context<Spec> = {
  input: Taken<Spec>;
  services: Services;
  request: Request;
  response: Response;
} & (Spec extends { public: true }
  ? unknown
  : { athlete: Profile; token: string });

export type Handlers<Calls> = {
  [Name in keyof Calls]: (
    context: Context<Calls[Name]>,
  ) => Promise<Reply<Calls[Name]>>;
};
