const fs = require('node:fs');
const path = require('node:path');

const modulesDirectory = path.join(__dirname, 'modules');
const moduleEntries = fs.readdirSync(modulesDirectory, { withFileTypes: true }).filter((entry) => entry.isDirectory());

// Autolinks each of the app's own native modules.
module.exports = {
  dependencies: Object.fromEntries(
    moduleEntries.map(({ name }) => [name, { root: path.join(modulesDirectory, name) }]),
  ),
};
