const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Every checkout on a machine shares Metro's cache, whose keys leave out these inputs.
config.cacheVersion = JSON.stringify([
  require('./app.json'),
  require('./babel.config'),
  process.env.API_URL,
]);
config.resolver.assetExts.push('wasm');

module.exports = config;
