const MIN_CLOCK_FORMAT_MS = 100_000;

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** "3.5" */
export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(1);
}

/** "1:05", without the fraction of a second. */
export function formatClock(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "3.5 s", or "2:05.3" from 100 s. `durationMs` is a multiple of 100. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MIN_CLOCK_FORMAT_MS) return `${formatSeconds(durationMs)} s`;
  return `${formatClock(durationMs)}.${(durationMs % 1000) / 100}`;
}

/** Names the meanings that share the highest count. */
export function formatTopMeanings(names: readonly string[]): string {
  if (names.length === 1) return names[0];
  if (names.length === 2) return `${names[0]} and ${names[1]}, tied`;
  return `${names.length} meanings tied`;
}
