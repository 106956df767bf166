/** Compiles files for Jest as Metro does for a phone, and once for both platforms where it can. */
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest').default;

// A new preset or a change here makes Jest's cache stale.
const SETTINGS = [__filename, require.resolve('../../package-lock.json')]
  .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha1'))
  .digest('hex');

const TEST_CODE = /\.test\.jsx?$|[\\/]testing[\\/]/;

const babel = (caller, lazyImports) =>
  babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', ...caller },
    configFile: false,
    babelrc: false,
    presets: [['babel-preset-expo', { lazyImports }]],
    plugins: ['@babel/plugin-transform-dynamic-import'],
  });

const compiled = new Map();

exports.createTransformer = ({ platform }) => {
  // As in the app, our code goes through the React Compiler, and a module runs when first used.
  const forApp = babel({ platform, supportsReactCompiler: true }, () => true);
  const forPackages = babel({ platform, isNodeModule: true }, () => true);
  const forTests = babel({ platform, supportsReactCompiler: true });

  function compilerOf(file) {
    if (file.includes('node_modules')) return forPackages;
    return TEST_CODE.test(file) ? forTests : forApp;
  }

  // Outside a release build, the compiler writes the platform only in place of this name.
  const getCacheKey = (source, file) =>
    createHash('sha1')
      .update([SETTINGS, file, source, source.includes('EXPO_OS') && platform].join('\0'))
      .digest('hex');

  function process(source, file, options) {
    const key = getCacheKey(source, file);
    if (!compiled.has(key)) compiled.set(key, compilerOf(file).process(source, file, options));
    return compiled.get(key);
  }

  return { getCacheKey, process };
};
