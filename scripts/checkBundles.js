// Fails if either phone's exported Hermes bundle is over its budget. `build:phones` exports them with
// the flags of a release, so these are the sizes that ship.
const { readFileSync, statSync } = require('node:fs');
const { fileMetadata } = JSON.parse(readFileSync('build/phones/metadata.json'));

const MOST_MB = 5;

for (const platform of ['ios', 'android']) {
  const size = statSync(`build/phones/${fileMetadata[platform].bundle}`).size / 1e6;
  console.log(`${platform}: ${size.toFixed(2)} MB of at most ${MOST_MB}`);
  if (size > MOST_MB) process.exitCode = 1;
}
