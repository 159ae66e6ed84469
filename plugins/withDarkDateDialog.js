// Lets Android's date dialog follow dark mode. The picker's plugin gives it a light theme always.
// Mods run last to first, so this one is listed before the picker's in app.json.
const { withAndroidStyles } = require('expo/config-plugins');

module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    const { resources } = mod.modResults;
    const isDialog = ({ $ }) => $.name === 'DatePickerDialogTheme';
    // Over an existing project, the picker's plugin adds a second style of that name.
    const dialog = resources.style.findLast(isDialog);
    dialog.$.parent = 'Theme.AppCompat.DayNight.Dialog';
    resources.style = [...resources.style.filter((style) => !isDialog(style)), dialog];
    return mod;
  });
