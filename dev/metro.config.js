const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');
require('./scripts/polyfillNode20');

const { addPrintEndpoint } = tsx.require('./scripts/printEndpoint.ts', module.filename);
const { buildPage } = tsx.require('../pdf-viewer/buildPage.ts', module.filename);

// Metro does not see the sources of the PDF viewer page, so each start builds it again.
buildPage();

const config = getDefaultConfig(__dirname);
config.watchFolders = [__dirname, path.dirname(__dirname)];
// expo-sqlite's browser build loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintEndpoint;

// A browser normalises the SQLite worker's URL, /../node_modules/…, to a path inside dev/. Metro serves
// files outside the project root by the index of their entry in watchFolders.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url.replace(/^\/node_modules\//, '/[metro-watchFolders]/1/node_modules/'));

module.exports = config;
