// Compiles code for Jest. The app's own goes through Expo's Babel preset, as it does for a phone.
// That preset takes a minute over the libraries, so they go through esbuild, after the one or two
// Babel plugins that a file cannot do without.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const babel = require('@babel/core');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

// In a release, a worklet does not record a stack trace each time that it is made.
const envName = 'release';

const FLOW = {
  isIn: /@flow/,
  plugins: [
    'babel-plugin-syntax-hermes-parser',
    'babel-plugin-transform-flow-enums',
    '@babel/plugin-transform-flow-strip-types',
  ],
};
const WORKLETS = {
  isIn: /'worklet'|\buse(Animated[A-Z]\w+|DerivedValue)\(|\bGesture\./,
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

function compileLibrary(source, filename, platform) {
  const loader = { '.ts': 'ts', '.tsx': 'tsx' }[extname(filename)] ?? 'jsx';
  const plugins = [FLOW, WORKLETS].flatMap((need) => (need.isIn.test(source) ? need.plugins : []));
  const parserOpts = { plugins: loader === 'jsx' ? ['jsx'] : ['jsx', 'typescript'] };
  const code = plugins.length
    ? babel.transformSync(source, { filename, envName, plugins, parserOpts, configFile: false })
        .code
    : source;
  return esbuild.transformSync(code, {
    loader,
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  }).code;
}

/** A preset's setup file is left to Babel, whose Jest plugin hoists its mocks. */
const isLibrary = (source, file) =>
  file.includes('node_modules') && !/jest\s*\.mock\(/.test(source);

exports.createTransformer = ({ platform }) => {
  const expoFor = (engine) =>
    babelJest.createTransformer({
      envName,
      caller: { name: 'metro', bundler: 'jest', engine, platform },
    });
  const app = expoFor('hermes');
  // The Hermes rules turn a default parameter into a plain one, which Jest would take for `done`.
  const tests = expoFor(undefined);
  const rules = readFileSync(__filename) + esbuild.version;
  const libraries = {
    getCacheKey: (source) => createHash('sha1').update(rules).update(source).digest('hex'),
    process: (source, file) => ({ code: compileLibrary(source, file, platform) }),
  };

  function compilerOf(source, file) {
    if (isLibrary(source, file)) return libraries;
    return file.includes('.test.') ? tests : app;
  }
  return {
    getCacheKey: (...input) => compilerOf(...input).getCacheKey(...input),
    process: (...input) => compilerOf(...input).process(...input),
  };
};
