// Writes the service worker that keeps every file of an exported site, given its folder.
const path = require('node:path');
const { generateSW } = require('workbox-build');

async function writeWorker(folder) {
  const { count, size, warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // In place of the default, which leaves out the libraries' images under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10e6,
    // A file with a hash in its name never changes, so the copy that the page has just loaded will
    // do. Workbox downloads any other afresh.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: path.join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: 'index.html',
    // A new release takes over without waiting for every tab to close. An open page has loaded all
    // the code that it needs, so it carries on undisturbed, and the next launch has the new one.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  // A warning means that a file was left out, and the app would not open offline.
  if (warnings.length) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

writeWorker(process.argv[2]);
