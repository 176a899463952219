/** No environment variable sets allowHttp or corsOrigin: only an entry point can. */
export const DEFAULT_CONFIG = Object.freeze({
  host: '0.0.0.0',
  port: 4000,
  tls: null,
  trustProxy: false,
  allowHttp: false,
  corsOrigin: null,
  bcryptCost: 12,
  accessTokenTtlSeconds: 15 * 60,
});
