const fs = require('node:fs');
const path = require('node:path');

const modulesDirectory = path.join(__dirname, 'modules');
const moduleEntries = fs.readdirSync(modulesDirectory, { withFileTypes: true }).filter((entry) => entry.isDirectory());

module.exports = {
  dependencies: {
    // Autolinks each of the app's own native modules.
    ...Object.fromEntries(moduleEntries.map(({ name }) => [name, { root: path.join(modulesDirectory, name) }])),
    // iOS scans QR codes itself, and does without ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
