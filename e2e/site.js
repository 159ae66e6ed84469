// Serves a folder on loopback as a plain static site, and describes the phone that visits it.
const { createServer } = require('node:http');
const sirv = require('sirv');

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};

/** Resolves to the site's address. The server does not keep the process alive. */
async function listen(answer) {
  const server = createServer(answer).unref();
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${server.address().port}`;
}

const serve = (folder) => listen(sirv(folder));

module.exports = { PHONE, listen, serve };
