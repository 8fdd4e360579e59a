import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

export type Secrets = {
  seal(text: string): Promise<string>;
  /** Rejects if the text was changed, or sealed under a key that the server no longer has. */
  open(sealed: string): Promise<string>;
};

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** No vowels, so that they spell nothing, and no look-alikes. */
const LETTERS = '23456789bcdfghjkmnpqrstvwxz';

/** For people to read and type. */
export const randomLetters = (length: number): string =>
  Array.from({ length }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** For random tokens only: passwords need a slow hash. */
export const digest = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** The operator's key seals where there is one. What the generated key sealed before still opens. */
export function createSecrets(generated: string, chosen = generated): Secrets {
  const keys = {
    generated: Buffer.from(digest(generated), 'base64url'),
    chosen: Buffer.from(digest(chosen), 'base64url'),
  };
  const kid = chosen === generated ? 'generated' : 'chosen';
  return {
    seal: text =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', kid })
        .encrypt(keys[kid]),
    async open(sealed) {
      const { plaintext } = await compactDecrypt(sealed, header =>
        header.kid === 'chosen' ? keys.chosen : keys.generated,
      );
      return Buffer.from(plaintext).toString();
    },
  };
}
