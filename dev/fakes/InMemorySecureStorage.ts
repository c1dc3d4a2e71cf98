import type { SecretName, SecureStorage } from '@covey/crypto';

export class InMemorySecureStorage implements SecureStorage {
  /** Reading one of these secrets rejects, as a locked or damaged keychain does. */
  readonly unreadableNames = new Set<SecretName>();

  /** @param persistSecrets Awaited after each change to `secrets`. */
  constructor(
    readonly secrets = new Map<SecretName, Uint8Array>(),
    private readonly persistSecrets: () => Promise<void> = () => Promise.resolve(),
  ) {}

  getSecret(name: SecretName): Promise<Uint8Array | null> {
    return this.unreadableNames.has(name)
      ? Promise.reject(new Error(`Secret ${name} is set to be unreadable`))
      : Promise.resolve(this.secrets.get(name) ?? null);
  }

  async setSecret(name: SecretName, secret: Uint8Array): Promise<void> {
    this.secrets.set(name, secret);
    await this.persistSecrets();
  }

  async deleteSecret(name: SecretName): Promise<void> {
    this.secrets.delete(name);
    await this.persistSecrets();
  }
}
