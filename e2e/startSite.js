// Playwright's global setup. Its workers read the address from the environment.
const { serve } = require('./site');

module.exports = async () => {
  process.env.SITE_URL ??= await serve('dist');
};
