import { useCalendars, useLocales } from 'expo-localization';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { getDayStart } from '@/statistics/periods';
import { createDateFormats, type DateFormats } from '@/utils/dateFormats';

import { useAppStateChange } from './useAppStateChange';

type Calendar = DateFormats & { today: Date };

const POLL_INTERVAL_MS = 10_000;

const CalendarContext = createContext<Calendar | null>(null);

// The result changes at midnight and with the time zone.
const getTodayStartMs = () => getDayStart(new Date(), 0).getTime();

export function CalendarProvider({ children }: PropsWithChildren): ReactNode {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const [todayStartMs, setTodayStartMs] = useState(getTodayStartMs);

  useAppStateChange(() => setTodayStartMs(getTodayStartMs()));

  // Polling, unlike one timer for midnight, also follows a change of the clock.
  useEffect(() => {
    const timer = setInterval(() => setTodayStartMs(getTodayStartMs()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const calendar = useMemo(() => {
    const today = new Date(todayStartMs);
    return { today, ...createDateFormats(languageTag, uses24hourClock === true, today) };
  }, [languageTag, uses24hourClock, todayStartMs]);

  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

/** The current local day, and date formats for the device's locale and clock setting. */
export function useCalendar(): Calendar {
  return use(CalendarContext)!;
}
