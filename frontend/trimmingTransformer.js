// Expo's own transformer, after cutting each of core/libraries down to the parts that its file names.
// Expo's tree shaking is no substitute: with it, Skia throws on its first drawing.
const { dirname, resolve } = require('node:path');
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');

const expoTransformer = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);
const LIBRARIES = resolve(__dirname, '../core/libraries');

function transform(file) {
  const path = resolve(file.options.projectRoot, file.filename);
  if (dirname(path) !== LIBRARIES) return expoTransformer.transform(file);
  const { outputFiles } = buildSync({ entryPoints: [path], bundle: true, format: 'esm', write: false });
  return expoTransformer.transform({ ...file, src: outputFiles[0].text });
}

module.exports = { ...expoTransformer, transform };
