import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

/** No dependency needs its Flow types stripped, and only Reanimated needs a patch from `rnw`. */
const PRECOMPILED_DEPENDENCIES = /node_modules\/(?!react-native-reanimated)/;

/** Reanimated finds an animation's dependencies in the closure that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /node_modules\/(?!@gorhom)/},
      code: /['"](worklet|react-native-(reanimated|gesture-handler))['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

/** `rnw` defines `global` as `window`, which the map's worker does not have. */
const globalObjectPlugin: Plugin = {
  name: 'global-object',
  config: () => ({define: {global: 'globalThis'}}),
};

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../../map/generated',
  appType: 'mpa',
  plugins: [
    rnw({exclude: PRECOMPILED_DEPENDENCIES}),
    globalObjectPlugin,
    workletsPlugin,
  ],
  resolve: {tsconfigPaths: true},
  optimizeDeps: {rolldownOptions: {plugins: [workletsPlugin]}},
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'app.html'],
      checks: {bundlerTimings: false},
    },
  },
});
