import {
  errorResponseSchema,
  getAppendPath,
  getDeletePath,
  SIGNATURE_HEADER_NAMES,
} from '@covey/relay-protocol';
import fc from 'fast-check';
import type { Test } from 'supertest';
import { RELAY_VARIANTS, type RelayUnderTest } from './relayVariants';
import { TestGroup } from './TestGroup';

const unicodeText = fc.string({ unit: 'binary' });
const nonBase64Text = fc
  .tuple(unicodeText, fc.constantFrom('\0', '\n', ' ', "'", '-'))
  .map((parts) => parts.join(''));
const nonString = fc.jsonValue().filter((value) => typeof value !== 'string');

const invalidAppendValues = fc.oneof(
  fc.record({
    after: fc.oneof(
      fc.integer({ max: -1 }),
      fc.jsonValue().filter((value) => !Number.isSafeInteger(value)),
    ),
  }),
  fc.record({ deviceId: fc.oneof(nonString, unicodeText) }),
  fc.record({ nonce: fc.oneof(nonString, nonBase64Text, fc.base64String({ maxLength: 28 })) }),
  fc.record({ ciphertext: fc.oneof(nonString, nonBase64Text, fc.constantFrom('', undefined)) }),
);

describe.each(RELAY_VARIANTS)('malformed requests on the $storeName store', ({ startRelay }) => {
  let relay: RelayUnderTest;
  let group: TestGroup;

  beforeAll(async () => {
    relay = await startRelay();
    group = new TestGroup(relay.url);
    await group.appendEnvelopes(1);
  });
  afterAll(() => relay.close());

  async function getOutcome(request: Test) {
    const { status, body } = await request;
    const { headSeq } = (await group.readPage(0)).body;
    return { status, code: errorResponseSchema.parse(body).code, headSeq };
  }

  const invalidRequestOutcome = { status: 400, code: 'invalidRequest', headSeq: 1 };

  it('refuses a signed body that is not an append request', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(unicodeText, fc.json()), async (body) => {
        const request = group.sendRequest({ method: 'POST', path: getAppendPath(group.id), body });

        expect(await getOutcome(request)).toEqual(invalidRequestOutcome);
      }),
    ));

  it('refuses an append request with one invalid field', () =>
    fc.assert(
      fc.asyncProperty(invalidAppendValues, async (values) => {
        const request = group.sendRequest(group.buildAppendRequest({ after: 1, ...values }));

        expect(await getOutcome(request)).toEqual(invalidRequestOutcome);
      }),
    ));

  it('refuses a cursor that is not a safe non-negative integer', () => {
    const invalidCursor = fc.oneof(
      fc.stringMatching(/^[\w.-]*$/).filter((text) => !/^\d+$/.test(text)),
      fc.bigInt({ min: 2n ** 53n }).map(String),
      fc.constantFrom('0&after=1', '%00', '%'),
    );
    return fc.assert(
      fc.asyncProperty(invalidCursor, async (after) => {
        const request = group.sendRequest({
          method: 'GET',
          path: `/groups/${group.id}/envelopes?after=${after}`,
        });

        expect(await getOutcome(request)).toEqual(invalidRequestOutcome);
      }),
    );
  });

  it('refuses a delete request with one arbitrary signature header', () => {
    const headerName = fc.constantFrom(...Object.values(SIGNATURE_HEADER_NAMES));
    const headerValue = fc.oneof(
      fc.string(),
      ...[32, 64].map((length) =>
        fc
          .uint8Array({ minLength: length, maxLength: length })
          .map((bytes) => Buffer.from(bytes).toString('base64')),
      ),
    );
    return fc.assert(
      fc.asyncProperty(headerName, headerValue, async (name, value) => {
        const request = group
          .sendRequest({ method: 'POST', path: getDeletePath(group.id) })
          .set(name, value);

        expect(await getOutcome(request)).toEqual({
          status: 401,
          code: 'invalidSignature',
          headSeq: 1,
        });
      }),
    );
  });

  it('refuses a path with invalid percent-encoding', async () => {
    const request = group.sendRequest({ method: 'POST', path: '/groups/%E0%A4%A/delete' });

    expect(await getOutcome(request)).toEqual(invalidRequestOutcome);
  });
});
