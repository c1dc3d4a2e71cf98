import supertest from 'supertest';
import { RELAY_VARIANTS, type RelayUnderTest } from './relayVariants';
import { TestGroup, waitForClose, waitForMessage } from './TestGroup';

describe.each(RELAY_VARIANTS)('relay on the $storeName store', ({ startRelay }) => {
  let relay: RelayUnderTest;
  let group: TestGroup;

  beforeAll(async () => {
    relay = await startRelay({ maxPageEnvelopes: 3, maxPageBytes: 1000, maxGroupBytes: 5000 });
  });
  beforeEach(() => {
    group = new TestGroup(relay.url);
  });
  afterAll(() => relay.close());

  async function readSeqs(after: number) {
    const { body } = await group.readPage(after).expect(200);
    return { seqs: body.envelopes.map(({ seq }) => seq), headSeq: body.headSeq };
  }

  it('reports its protocol version without a signature', async () => {
    const response = await supertest(relay.url).get('/health');

    expect(response).toMatchObject({ status: 200, body: { protocolVersion: 1 } });
  });

  describe('append', () => {
    it('assigns the seq that follows the cursor', async () => {
      await group.appendEnvelopes(2);

      expect(await group.appendEnvelope({ after: 2 })).toMatchObject({
        status: 201,
        body: { seq: 3 },
      });
    });

    it('answers 409 and keeps the stored envelope when the seq exists', async () => {
      await group.appendEnvelope({ after: 0, ciphertext: 'AAAA' });

      const response = await group.appendEnvelope({ after: 0, ciphertext: 'BBBB' });

      expect(response.status).toBe(409);
      expect((await group.readPage(0)).body.envelopes).toMatchObject([{ ciphertext: 'AAAA' }]);
    });

    it.each([1, Number.MAX_SAFE_INTEGER])(
      'answers 410 to cursor %d in an empty group',
      async (after) => {
        expect((await group.appendEnvelope({ after })).status).toBe(410);
      },
    );

    it('accepts exactly one of several concurrent appends at one cursor', async () => {
      const responses = await Promise.all(
        [1, 2, 3, 4].map(() => group.appendEnvelope({ after: 0 })),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    });

    it('answers concurrent appends to different groups independently', async () => {
      const cursors = [0, 1, 0, 0, 1, 1, 0, 1];

      const responses = await Promise.all(
        cursors.map((after) => new TestGroup(relay.url).appendEnvelope({ after })),
      );

      expect(responses.map(({ status }) => status)).toEqual([
        201, 410, 201, 201, 410, 410, 201, 410,
      ]);
    });

    it('answers 413 at seq 256 when the group exceeds its quota', async () => {
      await group.appendEnvelopes(255, { ciphertext: 'A'.repeat(20) });

      expect(await group.appendEnvelope({ after: 255 })).toMatchObject({
        status: 413,
        body: { code: 'quotaExceeded' },
      });
    });

    it('accepts seq 256 when the group is within its quota', async () => {
      await group.appendEnvelopes(255, { ciphertext: 'A'.repeat(16) });

      expect((await group.appendEnvelope({ after: 255 })).status).toBe(201);
    });
  });

  describe('read', () => {
    it('returns an envelope as it was appended', async () => {
      const content = { deviceId: group.deviceId, nonce: '+/'.repeat(16), ciphertext: 'a+b/cw==' };
      await group.appendEnvelope(content);

      expect((await group.readPage(0)).body).toEqual({
        envelopes: [{ seq: 1, ...content }],
        headSeq: 1,
      });
    });

    it('returns no envelope of another group', async () => {
      await new TestGroup(relay.url).appendEnvelopes(1);

      expect(await readSeqs(0)).toEqual({ seqs: [], headSeq: 0 });
    });

    it('returns an empty page at the head', async () => {
      await group.appendEnvelopes(2);

      expect(await readSeqs(2)).toEqual({ seqs: [], headSeq: 2 });
    });

    it('ends a page at maxPageEnvelopes', async () => {
      await group.appendEnvelopes(5);

      expect(await readSeqs(1)).toEqual({ seqs: [2, 3, 4], headSeq: 5 });
    });

    it('ends a page at maxPageBytes', async () => {
      await group.appendEnvelopes(3, { ciphertext: 'A'.repeat(500) });

      expect(await readSeqs(0)).toEqual({ seqs: [1, 2], headSeq: 3 });
    });

    it('returns one envelope that alone exceeds maxPageBytes', async () => {
      await group.appendEnvelopes(2, { ciphertext: 'A'.repeat(400_000) });

      expect(await readSeqs(0)).toEqual({ seqs: [1], headSeq: 2 });
    });

    it.each([2, Number.MAX_SAFE_INTEGER])(
      'answers 410 to cursor %d beyond the head',
      async (after) => {
        await group.appendEnvelopes(1);

        expect((await group.readPage(after)).status).toBe(410);
      },
    );
  });

  describe('delete', () => {
    it("removes the group's envelopes", async () => {
      await group.appendEnvelopes(2);

      await group.deleteGroup().expect(204);

      expect(await readSeqs(0)).toEqual({ seqs: [], headSeq: 0 });
    });

    it("keeps other groups' envelopes", async () => {
      await group.appendEnvelopes(1);

      await new TestGroup(relay.url).deleteGroup().expect(204);

      expect(await readSeqs(0)).toEqual({ seqs: [1], headSeq: 1 });
    });

    it('leaves no envelope when an append races it', async () => {
      for (let attempt = 0; attempt < 20; attempt += 1) {
        await group.appendEnvelopes(1);

        await Promise.all([group.appendEnvelope({ after: 1 }), group.deleteGroup()]);

        expect(await readSeqs(0)).toEqual({ seqs: [], headSeq: 0 });
      }
    });

    it("closes the group's sockets", async () => {
      const closeCode = waitForClose(await group.openSocket());

      await group.deleteGroup();

      expect(await closeCode).toBe(1000);
    });
  });

  it("pushes only its own group's appends to a socket", async () => {
    const firstMessage = waitForMessage(await group.openSocket());

    await new TestGroup(relay.url).appendEnvelopes(1);
    await group.appendEnvelopes(1);

    expect(await firstMessage).toEqual({ seq: 1, deviceId: group.deviceId });
  });
});
