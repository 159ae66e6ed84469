// A phone runs each worklet from a copy of its source, which the web never reads. The preset cannot pass
// options to the worklets plugin, so for the web it leaves the plugin out and this file adds it.
module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? {
        presets: [['babel-preset-expo', { reanimated: false }]],
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }
    : { presets: ['babel-preset-expo'] };
