import { appendRequestSchema, pageQuerySchema } from '@covey/relay-protocol';
import { Router } from 'express';
import { authenticateByHeaders, authenticateByQuery } from '../middleware/authentication';
import { createBodyReader, parseJsonBody } from '../middleware/requestBody';
import type { RelayOptions } from '../RelayOptions';
import { parseRequestInput, RequestError } from '../RequestError';
import { EnvelopeService } from '../services/EnvelopeService';

export function createGroupRouter({ store, sockets, limits, getNow }: RelayOptions): Router {
  const envelopeService = new EnvelopeService(store, limits);
  const authenticateRequest = authenticateByHeaders(getNow);
  const router = Router();
  router.use(createBodyReader(limits.maxRequestBytes));

  router.post('/groups/:groupId/envelopes', authenticateRequest, async (request, response) => {
    const body = parseRequestInput(appendRequestSchema, parseJsonBody(request));
    response.status(201).json(await envelopeService.appendEnvelope(request.params.groupId, body));
  });

  router.get('/groups/:groupId/envelopes', authenticateRequest, async (request, response) => {
    const { after } = parseRequestInput(pageQuerySchema, request.query);
    response.json(await envelopeService.readPage(request.params.groupId, after));
  });

  router.post('/groups/:groupId/delete', authenticateRequest, async (request, response) => {
    await store.deleteGroup(request.params.groupId);
    response.status(204).end();
  });

  router.get('/groups/:groupId/events', authenticateByQuery(getNow), (request) => {
    if (request.get('Upgrade')?.toLowerCase() !== 'websocket') {
      throw new RequestError('invalidRequest', 'The Upgrade header must be "websocket"');
    }
    sockets.acceptUpgrade(request, request.params.groupId);
  });

  return router;
}
