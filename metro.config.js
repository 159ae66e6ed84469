// Inline requires keep a module's start-up cost out of launch until something uses it. They also look the
// module up again at each use, which made a step of the dial a sixth slower, so the engine goes without.
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ENGINE = path.join(__dirname, 'engine');
// It holds the market record, which a launch has no need of.
const STAYS_INLINE = path.join(ENGINE, 'markets', 'record.js');
const engineFiles = readdirSync(ENGINE, { recursive: true })
  .map((file) => path.join(ENGINE, file))
  .filter((file) => file !== STAYS_INLINE);

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(engineFiles.map((file) => [file, true])) },
    // This list replaces Metro's own, which is all but the first.
    nonInlinedRequires: [
      '@/engine',
      'react',
      'react/jsx-dev-runtime',
      'react/jsx-runtime',
      'react-native',
    ],
  },
});

module.exports = config;
