const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would leave one core idle, which is half of a small machine.
config.maxWorkers = availableParallelism();

// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Choosing the module here, not behind a flag in the source, keeps dev/ out of a release:
// Metro caches transformed files across builds, but never what a name resolved to.
if (process.env.PONDER_EDITION === 'dev') {
  config.resolver.resolveRequest = (context, name, platform) =>
    name === '@edition'
      ? { type: 'sourceFile', filePath: path.join(__dirname, 'dev', 'edition.ts') }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;
