const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Metro's default leaves one core free, which halves the speed of a cold build on two.
config.maxWorkers = availableParallelism();
// SQLite and Skia run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
