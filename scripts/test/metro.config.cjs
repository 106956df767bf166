/** The app's Metro settings, for exporting Android and iOS in one process. */
const config = require('../../mobile/metro.config.cjs');

module.exports = { ...config, transformerPath: require.resolve('./metroWorker.cjs') };
