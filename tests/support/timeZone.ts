import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`. Only the real one resets V8's time zone.
const { env } = runInThisContext('process');
const initialTimeZone = env.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) delete env.TZ;
  else env.TZ = initialTimeZone;
});

/** Sets the IANA time zone of `Date` and of new `Intl` formatters until the current test ends. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}
