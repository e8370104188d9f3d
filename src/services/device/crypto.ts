import * as Crypto from 'expo-crypto';

import type { CryptoService } from './types';

export const crypto: CryptoService = {
  createUuid: Crypto.randomUUID,

  async createPkcePair() {
    const verifier = `${Crypto.randomUUID()}${Crypto.randomUUID()}${Crypto.randomUUID()}`;
    const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
      encoding: Crypto.CryptoEncoding.BASE64,
    });
    const challenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
    return { verifier, challenge };
  },
};
