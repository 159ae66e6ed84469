// Expo's command line, with telemetry off, and its own network calls too unless given `--online`.
if (process.argv.includes('--online')) {
  // Offline, it hides the signed-in account, which Expo Go on an iPhone asks for.
  process.env.EXPO_OFFLINE = '0';
  process.argv = process.argv.filter((word) => word !== '--online');
}
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

require('expo/bin/cli');
