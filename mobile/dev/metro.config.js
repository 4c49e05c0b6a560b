const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [
  path.resolve(__dirname, '..'),
  path.resolve(__dirname, '../../node_modules'),
];

module.exports = config;
