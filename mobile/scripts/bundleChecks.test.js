import { assertBundleSize, assertProductSources } from './bundleChecks.js';

const PRODUCT_SOURCES = [
  '__prelude__',
  '/home/dev/leadlark/mobile/index.js',
  '/home/dev/leadlark/mobile/src/app/App.jsx',
  '/home/dev/leadlark/domain/src/limits.js',
  '/home/dev/leadlark/node_modules/library/dev/index.js',
];

test('accepts product code and dependencies', () => {
  expect(() => assertProductSources(PRODUCT_SOURCES, '/home/dev/leadlark')).not.toThrow();
});

test.each([
  'dev/fakes/storage.js',
  'server/src/apiError.js',
  'mobile/src/app/App.test.jsx',
  'domain/src/testing/factories.js',
])('rejects a bundle that contains %s', relativePath => {
  const sources = [...PRODUCT_SOURCES, `/home/dev/leadlark/${relativePath}`];

  expect(() => assertProductSources(sources, '/home/dev/leadlark')).toThrow(
    `found ${relativePath}`,
  );
});

test('rejects a source map without absolute paths', () => {
  expect(() => assertProductSources(['index.js', '../dev/seed.js'], '/home/dev/leadlark')).toThrow(
    'must list /home/dev/leadlark/mobile/index.js',
  );
});

test('accepts a bundle one byte under 5 MB', () => {
  expect(() => assertBundleSize(4_999_999)).not.toThrow();
});

test('rejects a bundle of 5 MB', () => {
  expect(() => assertBundleSize(5_000_000)).toThrow('must be under 5000000 bytes');
});
