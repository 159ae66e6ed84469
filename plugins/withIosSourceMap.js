// Has an iOS release write a source map, as an Android one does by default. Hermes then puts its debug
// information in the map, and leaves it out of the app.
const { withXcodeProject } = require('expo/config-plugins');

// Not in the build folder, where React Native's script makes and deletes a map of the same name.
const MAP_FILE = '"$(PROJECT_DIR)/main.jsbundle.map"';

module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', MAP_FILE, 'Release');
    return mod;
  });
