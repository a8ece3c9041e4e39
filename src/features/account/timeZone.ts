import { getCalendars } from 'expo-localization';

const IANA_NAME_PATTERN = /^(?!Etc\/Unknown$)[A-Za-z]+\/[\w/+-]+$/;

/** The device's IANA zone. A custom id such as `GMT+09:00` becomes the nearest fixed-offset zone. */
export function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  if (timeZone && IANA_NAME_PATTERN.test(timeZone)) return timeZone;
  // Both `getTimezoneOffset` and the Etc zones count hours west of Greenwich as positive.
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60);
  if (offsetHours === 0) return 'UTC';
  return `Etc/GMT${offsetHours > 0 ? '+' : ''}${offsetHours}`;
}
