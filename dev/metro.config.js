const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');
const { proxyEmulators } = require('./emulatorProxy');
const { serveOutbox } = require('./outbox');

const config = getDefaultConfig(__dirname);
const rootDirectory = path.dirname(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders = [rootDirectory];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.cache|\.git|functions[\\/]lib)[\\/]/,
];
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  proxyEmulators(request, response, () =>
    serveOutbox(request, response, () => metroMiddleware(request, response, next)),
  );

module.exports = config;
