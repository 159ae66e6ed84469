// A browser can only buzz, and logs an error if it does so before the first tap.
export function tick() {}
