// Expo's command line, with its own network calls and telemetry off.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

require('expo/bin/cli');
