// Takes the network and overlay permissions out of Android release builds alone. Listing them in
// `blockedPermissions` would also cut debug builds off from Metro.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const DEBUG_ONLY = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${DEBUG_ONLY.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`;

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'AndroidManifest.xml'), MANIFEST);
      return mod;
    },
  ]);
