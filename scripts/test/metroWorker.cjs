/** Expo's transform worker, which compiles a file once if it cannot differ between the platforms. */
const worker = require(require('expo/metro-config').unstable_transformerPath);

// The two names whose values the compiler writes into the code.
const NAMES_THE_PLATFORM = /Platform|EXPO_OS/;
const compiled = new Map();

exports.getCacheKey = worker.getCacheKey;

exports.transform = async (config, projectRoot, file, content, options) => {
  const compile = () => worker.transform(config, projectRoot, file, content, options);
  if (options.type === 'asset' || NAMES_THE_PLATFORM.test(content)) return compile();
  const key = JSON.stringify([file, { ...options, platform: null }]);
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
};
