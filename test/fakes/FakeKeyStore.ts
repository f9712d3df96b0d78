import { randomBytes } from 'node:crypto';
import type { KeyStore } from '../../src/platform/KeyStore';

export class FakeKeyStore implements KeyStore {
  key: string | null = null;

  async readKey(): Promise<string | null> {
    return this.key;
  }

  async createKey(): Promise<string> {
    this.key = randomBytes(32).toString('hex');
    return this.key;
  }
}
