// Turns off bookkeeping that no test reads, and that takes more time than the rendering does.

// React records a stack trace for each element that it makes, until this count reaches its limit.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// The preset's clock is a mock, which keeps every one of the React scheduler's calls.
performance.now = Date.now;
