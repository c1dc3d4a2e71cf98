export const SECRET_NAMES = ['databaseKey', 'groupKey', 'groupAuthSeed', 'deviceKeyPair'] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

/** The operating system's keychain. */
export interface SecureStorage {
  /** Resolves to null if the secret does not exist, and rejects if it cannot be read. */
  getSecret(name: SecretName): Promise<Uint8Array | null>;
  setSecret(name: SecretName, secret: Uint8Array): Promise<void>;
  /** Accepts a secret that does not exist. */
  deleteSecret(name: SecretName): Promise<void>;
}
