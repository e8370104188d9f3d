import { createHash } from 'node:crypto';

import { crypto } from './crypto';

jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    // Its digest has "+", "/" and "=" in base64, all of which base64url must replace.
    randomUUID: () => '00000000-0000-4000-8000-000000000002',
    digestStringAsync: async (
      algorithm: string,
      text: string,
      { encoding }: { encoding: string },
    ) => nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

describe('createPkcePair', () => {
  it('returns a verifier that RFC 7636 allows', async () => {
    expect((await crypto.createPkcePair()).verifier).toMatch(/^[\w.~-]{43,128}$/);
  });

  it('returns the S256 challenge of the verifier', async () => {
    const { verifier, challenge } = await crypto.createPkcePair();

    expect(challenge).toBe(createHash('sha256').update(verifier).digest('base64url'));
  });
});
