import { MAX_NAME_LENGTH } from '@leadlark/domain/limits';
import bcrypt from 'bcrypt';
import { ApiError } from '../apiError.js';
import { withTransaction } from '../database/withTransaction.js';
import { findCredentialsByEmail, insertUser } from '../repositories/userRepository.js';
import { limitFailedAttempts } from './rateLimits.js';
import { createSession } from './sessionService.js';

async function createAccount({ config, pool }, { email, password, displayName }) {
  const passwordHash = await bcrypt.hash(password, config.bcryptCost);
  const [emailLocalPart] = email.split('@');

  return withTransaction(pool, async client => {
    const user = await insertUser(client, {
      email,
      displayName: displayName || emailLocalPart.slice(0, MAX_NAME_LENGTH),
      passwordHash,
    });
    if (!user) {
      throw new ApiError(409, 'email_taken', 'An account with this email exists');
    }
    return createSession(client, config, { user, passwordHash });
  });
}

export function signUp(dependencies, { clientAddress, ...account }) {
  const limits = [{ limiter: dependencies.rateLimiters.signUpByAddress, key: clientAddress }];
  return limitFailedAttempts({ limits, failureCode: 'email_taken' }, () =>
    createAccount(dependencies, account),
  );
}

/** Returns { user, passwordHash }, or throws a 401 or 429 ApiError. */
export function verifyCredentials(
  { config, pool, rateLimiters },
  { email, password, clientAddress },
) {
  // Narrowest first, so that a blocked user's further attempts do not count against their team.
  const limits = [
    { limiter: rateLimiters.loginByEmailAndAddress, key: `${email} ${clientAddress}` },
    { limiter: rateLimiters.loginByEmail, key: email },
    { limiter: rateLimiters.loginByAddress, key: clientAddress },
  ];

  return limitFailedAttempts({ limits, failureCode: 'invalid_credentials' }, async () => {
    const credentials = await findCredentialsByEmail(pool, email);
    if (!credentials) {
      // Takes as long as the comparison, so that the response time does not reveal the account.
      await bcrypt.hash(password, config.bcryptCost);
    } else if (await bcrypt.compare(password, credentials.passwordHash)) {
      return credentials;
    }
    throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  });
}

export async function logIn(dependencies, attempt) {
  const { config, pool } = dependencies;
  const credentials = await verifyCredentials(dependencies, attempt);
  return withTransaction(pool, client => createSession(client, config, credentials));
}
