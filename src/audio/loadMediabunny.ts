type Mediabunny = typeof import('mediabunny');

/**
 * Evaluates mediabunny on first use, which keeps it out of the launch. With `import()`, Metro would
 * split it into a bundle that it fetches.
 */
export function loadMediabunny(): Mediabunny {
  const mediabunny: Mediabunny = require('mediabunny');
  // It warns about each track that it cannot decode, and most iPhone videos have one.
  mediabunny.Logging.level = mediabunny.LogLevel.Errors;
  return mediabunny;
}
