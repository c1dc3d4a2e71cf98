import { setTimeout as delay } from 'node:timers/promises';
import type { Request, RequestHandler, Response } from 'express';

export type RelayFault =
  /** Handles the request after `delayMs`. */
  | { type: 'delay'; delayMs: number }
  /** Calls `waitUntilResumed` when the request arrives, and handles the request once it resolves. */
  | { type: 'pause'; waitUntilResumed: () => Promise<void> }
  /** Closes the connection without handling the request. */
  | { type: 'fail' }
  /** Answers with `status` without handling the request. */
  | { type: 'refuse'; status: number; body?: unknown; headers?: Record<string, string> }
  /** Handles the request, then closes the connection in place of the response. */
  | { type: 'dropResponse' };

export interface FaultScope {
  /** Defaults to every method. A WebSocket upgrade is a GET. */
  method?: 'GET' | 'POST';
  /** Defaults to every path. */
  path?: RegExp;
  /** The number of requests to affect. Defaults to all, until `clearFaults`. */
  requestCount?: number;
}

export class FaultInjector {
  private rules: (FaultScope & { fault: RelayFault; requestCount: number })[] = [];

  injectFault(fault: RelayFault, { requestCount = Infinity, ...scope }: FaultScope = {}): void {
    this.rules.push({ ...scope, fault, requestCount });
  }

  clearFaults(): void {
    this.rules = [];
  }

  readonly middleware: RequestHandler = async (request, response, next) => {
    const fault = this.takeFault(request);
    if (fault?.type === 'fail') {
      request.socket.destroy();
      return;
    }
    if (fault?.type === 'refuse') {
      response.status(fault.status).set(fault.headers).json(fault.body);
      return;
    }
    if (fault?.type === 'delay') await delay(fault.delayMs, undefined, { ref: false });
    if (fault?.type === 'pause') await fault.waitUntilResumed();
    if (fault?.type === 'dropResponse') {
      response.end = (): Response => response.destroy();
    }
    next();
  };

  private takeFault(request: Request): RelayFault | undefined {
    const rule = this.rules.find(
      ({ method = request.method, path, requestCount }) =>
        requestCount > 0 && method === request.method && (path?.test(request.path) ?? true),
    );
    if (rule !== undefined) rule.requestCount -= 1;
    return rule?.fault;
  }
}
