import { readdirSync } from 'node:fs';
import path from 'node:path';
import { normalizePath } from 'vite';

/**
 * Declares each TTF file in fontDirectory as a font family named after the file, which is how
 * Android resolves `fontFamily`.
 */
export function createFontsPlugin(fontDirectory) {
  let rootDirectory;

  function createFontFaceRule(fileName) {
    const familyName = path.basename(fileName, '.ttf');
    const url = normalizePath(path.relative(rootDirectory, path.join(fontDirectory, fileName)));
    return `@font-face { font-family: '${familyName}'; src: url('${url}'); }`;
  }

  return {
    name: 'leadlark:fonts',
    configResolved(config) {
      rootDirectory = config.root;
    },
    transformIndexHtml: {
      order: 'pre',
      handler() {
        const fileNames = readdirSync(fontDirectory).filter(name => name.endsWith('.ttf'));
        const children = fileNames.map(createFontFaceRule).join('\n');
        return [{ tag: 'style', children, injectTo: 'head' }];
      },
    },
  };
}
