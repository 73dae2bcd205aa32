const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const send = require('send');

const projectRoot = path.resolve(__dirname, '../..');

/** URL prefixes, and the directories that they serve. */
const STATIC_DIRECTORIES = [
  ['/bundled/', path.join(projectRoot, 'assets')],
  ['/models/', path.resolve(projectRoot, process.env.MODELS_DIRECTORY ?? 'models')],
  ['/samples/', path.join(projectRoot, 'dev/samples')],
  ['/vendor/', path.join(projectRoot, 'node_modules')],
];

const ENVIRONMENT_SCRIPT = `globalThis.DEV_SERVER_URL = 'http://localhost:${process.env.PORT ?? 3000}';`;

function serveStaticFiles(request, response, serveBundles) {
  const [pathname] = request.url.split('?');
  if (pathname === '/') return send(request, 'index.html', { root: __dirname }).pipe(response);
  if (pathname === '/environment.js')
    return response.setHeader('Content-Type', 'text/javascript').end(ENVIRONMENT_SCRIPT);
  const [prefix, root] = STATIC_DIRECTORIES.find(([candidate]) => pathname.startsWith(candidate)) ?? [];
  return prefix ? send(request, pathname.slice(prefix.length), { root }).pipe(response) : serveBundles();
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  server: {
    enhanceMiddleware: (middleware) => (request, response, next) =>
      serveStaticFiles(request, response, () => middleware(request, response, next)),
  },
});
