import { buildSignatureQuery, buildSignedString } from './signature';

it('builds the signed string of protocol version 1', () => {
  const signedString = buildSignedString({
    method: 'GET',
    path: '/groups/a/envelopes?after=7',
    timestamp: 1000,
    bodyHash: Uint8Array.of(1, 2, 3),
  });

  expect(signedString).toBe('covey-relay-v1\nGET\n/groups/a/envelopes?after=7\n1000\nAQID');
});

it('percent-encodes base64 in the signature query', () => {
  const query = buildSignatureQuery({
    publicKey: Uint8Array.of(251, 255),
    timestamp: 1000,
    signature: Uint8Array.of(1, 2, 3),
  });

  expect(query).toBe('publicKey=%2B%2F8%3D&timestamp=1000&signature=AQID');
});
