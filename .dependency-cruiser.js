/** From top to bottom. A directory may import only from rows below its own. */
const LAYERS = [
  ['app'],
  ['features'],
  ['editing'],
  ['context'],
  ['jobs'],
  ['render', 'storage', 'api'],
  ['services'],
  ['domain'],
];

const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-fast-tflite',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
  'react-native-vision-camera-worklets',
];

function matchDirectories(names) {
  return `^src/(${names.join('|')})/`;
}

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

const layerRules = LAYERS.map((names, index) =>
  forbidImports(
    `${names.join('-')}-imports-downward`,
    { path: matchDirectories(names) },
    { path: matchDirectories(LAYERS.slice(0, index + 1).flat()), pathNot: '^src/$1/' },
  ),
);

module.exports = {
  forbidden: [
    ...layerRules,
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports(
      'features-are-independent',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbidImports(
      'ui-serves-screens',
      { path: '^src/', pathNot: matchDirectories(['app', 'features', 'editing', 'ui', 'i18n']) },
      { path: matchDirectories(['ui', 'i18n']) },
    ),
    forbidImports(
      'ui-is-generic',
      { path: matchDirectories(['ui', 'i18n']) },
      { path: '^src/', pathNot: matchDirectories(['ui', 'i18n', 'domain']) },
    ),
    forbidImports(
      'device-serves-entry-points',
      { pathNot: '^(index\\.js|dev/phone\\.js|src/device/)' },
      { path: '^src/device/' },
    ),
    forbidImports(
      'device-is-thin',
      { path: '^src/device/' },
      { path: '^src/', pathNot: matchDirectories(['device', 'services', 'domain']) },
    ),
    forbidImports(
      'phone-libraries-stay-in-device',
      { pathNot: '^(src/device|modules)/' },
      { path: `^modules/|node_modules/(${PHONE_ONLY_PACKAGES.join('|')})/` },
    ),
    forbidImports('domain-is-pure', { path: '^src/domain/' }, { path: 'node_modules/(react|@react|@shopify|@nozbe)' }),
    forbidImports('app-does-not-import-server', { path: '^(src|contract)/' }, { path: '^server/' }),
    forbidImports('server-does-not-import-app', { path: '^(server|contract)/' }, { path: '^src/' }),
    forbidImports(
      'production-does-not-import-development',
      { path: '^(index\\.js|src/|modules/|contract/|server/src/)' },
      { path: '^(server/)?(dev|test|generators|bench)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
