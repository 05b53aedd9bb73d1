import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const LIBRARIES_WITH_WORKLETS = /react-native-sortables|ReanimatedSwipeable/;

function needsWorkletsTransform(path: string, code: string): boolean {
  return path.includes('/node_modules/')
    ? LIBRARIES_WITH_WORKLETS.test(path) && !path.includes('/.vite/')
    : /'worklet'|react-native-reanimated/.test(code);
}

/** Runs the Babel plugin that Metro runs for Reanimated's hooks. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, path) {
      if (!/\.(js|tsx?)$/.test(path) || !needsWorkletsTransform(path, code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: path,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  };
}
