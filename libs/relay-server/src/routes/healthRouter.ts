import { HEALTH_PATH, type HealthResponse, PROTOCOL_VERSION } from '@covey/relay-protocol';
import { Router } from 'express';
import type { EnvelopeStore } from '../EnvelopeStore';

export function createHealthRouter(store: EnvelopeStore): Router {
  return Router().get(HEALTH_PATH, async (_request, response) => {
    await store.checkHealth();
    response.json({ protocolVersion: PROTOCOL_VERSION } satisfies HealthResponse);
  });
}
