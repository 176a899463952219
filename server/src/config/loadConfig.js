import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import express from 'express';
import { number, object, string } from 'yup';
import { DEFAULT_CONFIG } from './defaultConfig.js';

const MIN_JWT_SECRET_LENGTH = 32;
const PORT_MESSAGE = 'PORT must be an integer from 0 to 65535';

/** Its message names variables but never their values, which can be secrets. */
class ConfigError extends Error {
  constructor(problems) {
    super(['Invalid configuration:', ...problems].join('\n  - '));
    this.name = 'ConfigError';
    this.problems = problems;
  }
}

const requiredVariable = string().required(({ path }) => `${path} is required`);

function createUrlVariable(protocols) {
  return requiredVariable.test({
    message: ({ path }) => `${path} must be a URL that starts with ${protocols.join('// or ')}//`,
    skipAbsent: true,
    test: value => URL.canParse(value) && protocols.includes(new URL(value).protocol),
  });
}

/** Converts the text to one of Express's `trust proxy` types: boolean, hop count or subnets. */
function parseTrustProxy(value = 'false') {
  if (value === 'true' || value === 'false') {
    return value === 'true';
  }
  return /^\d+$/.test(value) ? Number(value) : value;
}

function isValidTrustProxy(value) {
  try {
    express().set('trust proxy', parseTrustProxy(value));
    return true;
  } catch {
    return false;
  }
}

function hasHttpsSource({ TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }) {
  if (TLS_CERT_FILE || TLS_KEY_FILE) {
    return Boolean(TLS_CERT_FILE && TLS_KEY_FILE);
  }
  return Boolean(parseTrustProxy(TRUST_PROXY));
}

const environmentSchema = object({
  DATABASE_URL: createUrlVariable(['postgres:', 'postgresql:']),
  PUBLIC_URL: createUrlVariable(['https:']).test({
    message: 'PUBLIC_URL must not have a path',
    test: value => !URL.canParse(value) || new URL(value).pathname === '/',
  }),
  JWT_SECRET: requiredVariable.min(MIN_JWT_SECRET_LENGTH),
  SMTP_URL: createUrlVariable(['smtp:', 'smtps:']),
  MAIL_FROM: requiredVariable.matches(/\S@\S/, 'MAIL_FROM must contain an email address'),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
  TRUST_PROXY: string().test({
    message: 'TRUST_PROXY must be a hop count or a comma-separated list of addresses and subnets',
    test: isValidTrustProxy,
  }),
  HOST: string().default(DEFAULT_CONFIG.host),
  PORT: number()
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(DEFAULT_CONFIG.port),
}).test({
  message: 'Either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY, is required',
  test: hasHttpsSource,
});

function validateEnvironment(environment) {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  try {
    return environmentSchema.validateSync(nonEmptyVariables, { abortEarly: false });
  } catch (error) {
    throw new ConfigError(error.errors);
  }
}

function readTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE }) {
  try {
    const tls = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new ConfigError([
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${error.message})`,
    ]);
  }
}

/** Builds the production configuration, or throws a ConfigError that lists every problem. */
export function loadConfig(environment) {
  const variables = validateEnvironment(environment);
  return {
    ...DEFAULT_CONFIG,
    databaseUrl: variables.DATABASE_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    jwtSecret: variables.JWT_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    tls: variables.TLS_CERT_FILE ? readTlsFiles(variables) : null,
    trustProxy: parseTrustProxy(variables.TRUST_PROXY),
    host: variables.HOST,
    port: variables.PORT,
  };
}
