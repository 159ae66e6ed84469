// Drives the exported site in `dist/`, or the one at SITE_URL, as a phone with a touch screen.
const { defineConfig } = require('@playwright/test');
const { PHONE } = require('./e2e/site');
const launchOptions = require('./scripts/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/startSite'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: { ...PHONE, baseURL: process.env.SITE_URL, actionTimeout: 15000, launchOptions },
});
