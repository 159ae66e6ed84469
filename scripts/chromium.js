// Launch options for the Chromium in CHROMIUM_PATH or on the PATH, and otherwise Playwright's own.
const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  )
  .find(existsSync);

module.exports = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
