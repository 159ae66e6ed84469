// Runs a script that imports the app's own modules, which Node cannot load without a bundler.
const path = require('node:path');
const { buildSync } = require('esbuild');

const [entry] = process.argv.splice(2, 1);
const outfile = path.resolve('build/script.js');
buildSync({ entryPoints: [entry], outfile, bundle: true, platform: 'node', packages: 'external' });
require(outfile);
