const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Every clone on a machine shares Metro's cache, and some transforms hold absolute paths.
config.cacheVersion = __dirname;

// The host shares the page's port, so that it can refuse every other origin.
let host;
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (!request.url.startsWith('/host/')) return metro(request, response, next);
  host ??= import('tsx/esm/api').then((tsx) => tsx.tsImport('./host/routes.ts', module.filename));
  host.then(({ answerRequest }) => answerRequest(request, response), next);
};

module.exports = config;
