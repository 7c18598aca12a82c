import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';
import {getPorts, HOST} from '../environment.js';
import {createPhoneFilesPlugin} from './phoneFilesPlugin.js';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const portOffset = process.env.EARSHOT_PORT_OFFSET ?? '0';
const server = {
  host: HOST,
  port: getPorts(portOffset).preview,
  strictPort: true,
};

// React Native libraries ship `.web.js` files, and JSX in `.js` files.
const extensions = ['.web.js', '.js', '.mjs', '.json'];
const rolldownOptions = {
  moduleTypes: {'.js': 'jsx'},
  external: ['expo-font'],
};

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules|\.cache/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

export default defineConfig(({command}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.cache/vite'),
  logLevel: 'error',
  plugins: [jsxPlugin, createPhoneFilesPlugin()],
  define: {
    __DEV__: JSON.stringify(command === 'serve'),
    global: 'globalThis',
    'import.meta.env.PORT_OFFSET': portOffset,
    'import.meta.env.RUN_ID': JSON.stringify(String(Date.now())),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {...rolldownOptions, resolve: {extensions}}},
  build: {
    outDir: resolvePath('../../.cache/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      ...rolldownOptions,
      input: ['index.html', 'phone.html', 'baseline.html'].map(resolvePath),
    },
  },
  server,
  // Vite would otherwise compress the bundle again for each phone.
  preview: {...server, headers: {'Content-Encoding': 'identity'}},
}));
