import type { Environment, TokenReply } from '@/api/types';
import { createMutex } from '@/services/concurrency';
import type { KeyValueStorage } from '@/services/device/types';
import { guardStorage } from '@/services/errors';
import { decodeEnvelope, encodeEnvelope, type StorageFormat } from '@/services/storage/envelope';

const TOKEN_FORMAT: StorageFormat<TokenReply> = {
  version: 1,
  isValid: (tokens) => typeof tokens.refreshToken === 'string',
};

/** One secure storage entry per environment. Rejects with STORAGE_FAILED while it is locked. */
export interface TokenStorage {
  read(env: Environment): Promise<TokenReply | null>;
  write(env: Environment, tokens: TokenReply | null): Promise<void>;
  /** Writes only if `previous` is still stored, so that a late reply cannot undo a sign-out. */
  replace(previous: TokenReply, tokens: TokenReply): Promise<void>;
}

export function createTokenStorage(secureStorage: KeyValueStorage): TokenStorage {
  const runExclusive = createMutex();
  const getKey = (env: Environment) => `tokens.${env}`;

  async function read(env: Environment): Promise<TokenReply | null> {
    const text = await guardStorage(secureStorage.getItem(getKey(env)));
    try {
      return text === null ? null : decodeEnvelope(TOKEN_FORMAT, text);
    } catch {
      // Damaged tokens end the session, which the next sign-in replaces.
      return null;
    }
  }

  function write(env: Environment, tokens: TokenReply | null): Promise<void> {
    return guardStorage(
      tokens
        ? secureStorage.setItem(getKey(env), encodeEnvelope(TOKEN_FORMAT, tokens))
        : secureStorage.removeItem(getKey(env)),
    );
  }

  return {
    read: (env) => runExclusive(() => read(env)),
    write: (env, tokens) => runExclusive(() => write(env, tokens)),
    replace: (previous, tokens) =>
      runExclusive(async () => {
        const storedTokens = await read(previous.env);
        if (storedTokens?.refreshToken === previous.refreshToken) await write(previous.env, tokens);
      }),
  };
}
