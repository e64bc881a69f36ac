const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The dev server has no URL for a lazy bundle outside its project root, such as a catalogue in
// src/. `npm run dev` therefore sets EXPO_NO_METRO_LAZY, which keeps every import() in one bundle.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// Metro's default leaves one core idle, which is half of a small machine.
config.maxWorkers = availableParallelism();

module.exports = config;
