import { createHash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** A 256-bit random token cannot be guessed, so a fast unsalted hash protects it at rest. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}
