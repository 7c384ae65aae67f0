type Mediabunny = typeof import('mediabunny');

/**
 * Evaluates mediabunny on first use, which keeps it out of the launch. With `import()`, Metro would
 * split it into a bundle that it fetches.
 */
export function loadMediabunny(): Mediabunny {
  const mediabunny: Mediabunny = require('mediabunny');
  // It logs about tracks that the app does not read, and throws the errors that matter.
  mediabunny.Logging.level = mediabunny.LogLevel.Silent;
  return mediabunny;
}
