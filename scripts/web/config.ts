import { createRequire } from 'node:module';
import path from 'node:path';
import { normalizePath, type InlineConfig, type Plugin } from 'vite';
import { chunkGroups } from './chunks';

export const APP = path.resolve(import.meta.dirname, '../../app');
export const requireFromApp = createRequire(path.join(APP, 'package.json'));

const SOURCE_TYPES = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const NATIVEWIND = path.dirname(requireFromApp.resolve('react-native-css-interop/package.json'));

/** Reanimated finds what a worklet depends on through its Babel plugin, so its users get it. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    handler: async (code, filename) =>
      requireFromApp('@babel/core').transformAsync(code, {
        filename,
        cwd: APP,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }),
  },
};

const publicSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

/** What Metro and Expo's Babel preset do for the web, said to Vite. */
export const webConfig = (root: string, outDir: string): InlineConfig => ({
  root,
  configFile: false,
  publicDir: false,
  logLevel: 'warn',
  plugins: [worklets],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env': JSON.stringify(Object.fromEntries(publicSettings)),
  },
  resolve: {
    extensions: [...SOURCE_TYPES.map((type) => `.web${type}`), ...SOURCE_TYPES, '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Its built files are CommonJS, which would keep the whole of react-native-web alive.
      {
        find: /^(nativewind|react-native-css-interop)\/jsx-runtime$/,
        replacement: `${NATIVEWIND}/src/runtime/jsx-runtime`,
      },
      { find: /^(nativewind|react-native-css-interop)$/, replacement: `${NATIVEWIND}/src/index` },
    ],
  },
  oxc: {
    jsx: { runtime: 'automatic', importSource: 'nativewind' },
    typescript: { onlyRemoveTypeImports: false },
  },
  css: { postcss: { plugins: [requireFromApp('tailwindcss')(`${APP}/tailwind.config.js`)] } },
  build: {
    outDir,
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      // React Native packages ship JSX in .js files, and re-export types as if they were values.
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      checks: { eval: false, pluginTimings: false },
      onwarn(warning, warn) {
        const harmless =
          warning.code === 'MODULE_LEVEL_DIRECTIVE' || warning.code === 'SHIMMED_EXPORT';
        if (!harmless || !warning.message.includes('node_modules')) warn(warning);
      },
      output: {
        codeSplitting: {
          groups: chunkGroups(normalizePath(`${APP}/navigation/SignedInNavigator.tsx`)),
        },
      },
    },
  },
});
