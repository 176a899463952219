import path from 'node:path';

const MAX_BUNDLE_BYTE_COUNT = 5_000_000;

const PRODUCT_SOURCE_PATTERN = /^(domain\/src\/|mobile\/(src\/|assets\/|index\.js$|app\.json$))/;
const TEST_SOURCE_PATTERN = /\.test\.jsx?$|\/(tests|testing)\//;

function isAllowedSource(relativePath) {
  if (relativePath.split('/').includes('node_modules')) {
    return true;
  }
  return PRODUCT_SOURCE_PATTERN.test(relativePath) && !TEST_SOURCE_PATTERN.test(relativePath);
}

/** Throws if a source map's `sources` lists a file that is neither product code nor a dependency. */
export function assertProductSources(sources, repositoryDirectory) {
  const unexpectedPaths = sources
    // Metro's generated modules, such as __prelude__, have no path.
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(repositoryDirectory, source).replaceAll(path.sep, '/'))
    .filter(relativePath => !isAllowedSource(relativePath));
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The bundle must contain only product code, found ${unexpectedPaths.join(', ')}`,
    );
  }
  // Guards against a change in Metro's path format, which would make the check above vacuous.
  const entryPath = path.join(repositoryDirectory, 'mobile', 'index.js');
  if (!sources.includes(entryPath)) {
    throw new Error(`The source map must list ${entryPath}`);
  }
}

export function assertBundleSize(byteCount) {
  if (byteCount >= MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `The bundle must be under ${MAX_BUNDLE_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
}
