// Builds dist/: the web app, and the backend bundled into one file. Each is rebuilt only when its sources changed.
import { mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { expoCommand, filesUnder, inRoot, run, whenChanged } from './lib/run.js';

const WEB = inRoot('dist/web');
const SETUP_SKIA_WEB = inRoot('node_modules/@shopify/react-native-skia/scripts/setup-canvaskit.js');
const CORE = filesUnder(inRoot('core')).filter(
  (file) => !/[\\/](tests|node_modules)[\\/]/.test(file.slice(inRoot('core').length)),
);
const sources = (...paths) => [
  ...CORE,
  ...['package-lock.json', 'scripts/build.js', ...paths].flatMap((path) => filesUnder(inRoot(path))),
];

function buildWebApp() {
  console.error('Building the web app. This takes about a minute.');
  rmSync(inRoot('dist/.web'), { force: true });
  run(...expoCommand(['export', '--platform', 'web', '--output-dir', WEB]));
  run(process.execPath, [SETUP_SKIA_WEB, WEB]);
  // Browsers accept Brotli only over HTTPS, and a gym's hub is plain HTTP.
  for (const file of filesUnder(WEB).filter((name) => /\.(js|wasm)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

const bundleBackend = () =>
  build({
    entryPoints: [inRoot('backend/src/cli.js')],
    outfile: inRoot('dist/classroom-scorer.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['bufferutil', 'utf-8-validate'],
    // The bundled CommonJS libraries require Node's own modules, and one reads its file's name.
    define: { __filename: 'import.meta.url' },
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });

// Expo writes every EXPO_PUBLIC_ setting into the app, from the environment and from frontend's .env files.
const publicSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();
const envFiles = readdirSync(inRoot('frontend')).filter((name) => name.startsWith('.env'));
const app = [
  'src',
  'assets',
  'public',
  'index.js',
  'app.json',
  'metro.config.js',
  'trimmingTransformer.js',
  'babel.config.js',
  ...envFiles,
].map((path) => `frontend/${path}`);

mkdirSync(inRoot('dist'), { recursive: true });
await whenChanged(inRoot('dist/.web'), { files: sources(...app), values: publicSettings }, buildWebApp);
await whenChanged(inRoot('dist/.backend'), { files: sources('backend/src') }, bundleBackend);
