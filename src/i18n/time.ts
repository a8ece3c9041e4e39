import { getLocales } from 'expo-localization';

import { i18n } from './index';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
// Within 11 months, a month's name identifies its year.
const MAX_AGE_WITHOUT_YEAR_MS = 330 * DAY_MS;

/** The device's regional variant of the app's language, which decides day order and clock. */
function getDateLocale(): string {
  const locale = getLocales().find(({ languageCode }) => languageCode === i18n.language);
  return locale?.languageTag ?? i18n.language;
}

/** "5h 12m" until `timestamp`, and never less than "1m". */
export function formatCountdown(timestamp: string, now: number): string {
  const minuteCount = Math.max(1, Math.floor((Date.parse(timestamp) - now) / MINUTE_MS));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return i18n.t('time.minutes', { minutes });
  return i18n.t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
}

/** "6 days left", or hours during the last day. */
export function formatTimeLeft(timestamp: string, now: number): string {
  const remainingMs = Date.parse(timestamp) - now;
  return remainingMs >= DAY_MS
    ? i18n.t('time.daysLeft', { count: Math.round(remainingMs / DAY_MS) })
    : i18n.t('time.hoursLeft', { count: Math.max(1, Math.floor(remainingMs / HOUR_MS)) });
}

/** "2 minutes ago". */
export function formatTimeAgo(timestamp: string, now: number): string {
  const elapsedMs = now - Date.parse(timestamp);
  const countUnits = (unitMs: number) => ({ count: Math.floor(elapsedMs / unitMs) });
  if (elapsedMs < MINUTE_MS) return i18n.t('time.justNow');
  if (elapsedMs < HOUR_MS) return i18n.t('time.minutesAgo', countUnits(MINUTE_MS));
  if (elapsedMs < DAY_MS) return i18n.t('time.hoursAgo', countUnits(HOUR_MS));
  return i18n.t('time.daysAgo', countUnits(DAY_MS));
}

function formatCalendarDate(
  timestamp: string,
  now: number,
  options: Intl.DateTimeFormatOptions,
): string {
  const date = new Date(timestamp);
  return date.toLocaleDateString(getDateLocale(), {
    ...options,
    month: 'long',
    year: now - date.getTime() > MAX_AGE_WITHOUT_YEAR_MS ? 'numeric' : undefined,
  });
}

/** "6 January", with the year when it would be ambiguous. */
export function formatDate(timestamp: string, now: number): string {
  return formatCalendarDate(timestamp, now, { day: 'numeric' });
}

/** "Today", "Yesterday" or the date. */
export function formatDay(timestamp: string, now: number): string {
  const day = new Date(timestamp).toDateString();
  const yesterday = new Date(now);
  yesterday.setDate(yesterday.getDate() - 1);
  if (day === new Date(now).toDateString()) return i18n.t('time.today');
  if (day === yesterday.toDateString()) return i18n.t('time.yesterday');
  return formatDate(timestamp, now);
}

/** "Today at 8:14 PM". */
export function formatDayAndTime(timestamp: string, now: number): string {
  const time = new Date(timestamp).toLocaleTimeString(getDateLocale(), {
    hour: 'numeric',
    minute: '2-digit',
  });
  return i18n.t('time.dayAtTime', { day: formatDay(timestamp, now), time });
}

/** "May", with the year when it would be ambiguous. */
export function formatMonth(timestamp: string, now: number): string {
  return formatCalendarDate(timestamp, now, {});
}
