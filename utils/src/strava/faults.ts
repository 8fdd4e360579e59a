import type { Request, RequestHandler, Response } from 'express';
import { outagePage } from './consentPage';
import { refuse } from './world';

const FAULTS = {
  error: (_request, response) =>
    response.status(500).json({ message: 'error' }),
  outage: (_request, response) => response.status(503).send(outagePage),
  597: (_request, response) => response.status(597).send(outagePage),
  drop: request => request.socket.destroy(),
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
}

export function createFaults(): Faults & { middleware: RequestHandler } {
  const requests: string[] = [];
  const planned: { address: RegExp; fault: Fault; times: number }[] = [];
  return {
    requests,
    interrupt: (address, fault, times = 1) =>
      void planned.push({ address, fault, times }),
    async middleware(request, response, next) {
      requests.push(`${request.method} ${request.url}`);
      const plan = planned.find(
        ({ address, times }) => times > 0 && address.test(request.url),
      );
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
