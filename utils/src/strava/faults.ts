import type { Request, RequestHandler, Response } from 'express';
import { outagePage } from './consentPage';
import { refuse } from './world';

const FAULTS = {
  error: (_request, response) =>
    response.status(500).json({ message: 'error' }),
  outage: (_request, response) => response.status(503).send(outagePage),
  597: (_request, response) => response.status(597).send(outagePage),
  drop: request => request.socket.destroy(),
  expiredCode: (_request, response) =>
    refuse(response, 400, 'Bad Request', ['AuthorizationCode', '', 'expired']),
  deadRefreshToken: (_request, response) =>
    refuse(response, 400, 'Bad Request', ['RefreshToken', 'code', 'invalid']),
  refusedCode: (_request, response) =>
    refuse(response, 400, 'Bad Request', [
      'AuthorizationCode',
      'code',
      'invalid',
    ]),
  limit: (_request, response) =>
    refuse(response, 429, 'Rate Limit Exceeded', [
      'Application',
      'read rate limit',
      'exceeded',
    ]),
} satisfies Record<string, (request: Request, response: Response) => unknown>;

/** A named failure, or something to do first: wait for a slow reply, move the clock, upload. */
type Fault = keyof typeof FAULTS | (() => unknown);

export interface Faults {
  /** The method and address of every request so far. */
  requests: string[];
  /** Applies `fault` to the next `times` requests whose address matches. */
  interrupt(address: RegExp, fault: Fault, times?: number): void;
  /** The same from the `nth` read of a listing after now, whatever page that asks for. */
  interruptListing(nth: number, fault: Fault, times?: number): void;
}

interface Plan {
  address: RegExp;
  fault: Fault;
  times: number;
  /** Matching requests to let through first. */
  spare: number;
}

export function createFaults(): Faults & { middleware: RequestHandler } {
  const requests: string[] = [];
  const planned: Plan[] = [];
  return {
    requests,
    interrupt: (address, fault, times = 1) =>
      void planned.push({ address, fault, times, spare: 0 }),
    interruptListing: (nth, fault, times = 1) =>
      void planned.push({
        address: /athlete\/activities/,
        fault,
        times,
        spare: nth - 1,
      }),
    async middleware(request, response, next) {
      requests.push(`${request.method} ${request.url}`);
      const matching = planned.filter(
        ({ address, times }) => times > 0 && address.test(request.url),
      );
      const plan = matching.find(({ spare }) => spare <= 0);
      matching.forEach(each => each.spare--);
      if (!plan) return next();
      plan.times--;
      if (typeof plan.fault !== 'function') {
        return void FAULTS[plan.fault](request, response);
      }
      await plan.fault();
      next();
    },
  };
}
