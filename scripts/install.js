// Installs the dependencies when they are missing, or older than the lockfile.
const { execSync } = require('node:child_process');
const { statSync } = require('node:fs');

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const lockedAt = changedAt('package-lock.json');
const installedAt = changedAt('node_modules/.package-lock.json');

// An `npm pack` tarball has no lockfile.
if (installedAt === 0 || installedAt < lockedAt) {
  execSync(`npm ${lockedAt ? 'ci' : 'install'} --include=dev`, { stdio: 'inherit' });
}
