import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';

const BABEL_PLUGIN_PATH = createRequire(import.meta.url).resolve('react-native-worklets/plugin');

// Babel is slow, so it runs only on files with a worklet directive or an automatically
// workletized callback.
const WORKLET_SOURCE_PATTERN =
  /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat|Callback)\(|Gesture\.|(run|schedule)OnUI/;

/** Applies the Babel plugin that Reanimated requires, as Metro does for the phone. */
export function createWorkletsPlugin() {
  return {
    name: 'leadlark:worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.jsx?$/, exclude: /\/deps\// }, code: WORKLET_SOURCE_PATTERN },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [[BABEL_PLUGIN_PATH, { omitNativeOnlyData: true, disableSourceMaps: true }]],
        });
        return { code, map };
      },
    },
  };
}
