/** Ignores the path of a link from outside the app, so that no link can start a recording. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
