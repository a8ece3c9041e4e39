import { formatCountdown, formatDay, formatTimeAgo, formatTimeLeft } from '../time';

const NOW = new Date(2027, 0, 11, 0, 30).getTime();
const createTimestamp = (offsetMinutes) => new Date(NOW + offsetMinutes * 60_000).toISOString();

it.each([
  [312, '5h\u00a012m'],
  [1440, '24h'],
  [59, '59m'],
  [-5, '1m'],
])('formats a countdown of %d minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatCountdown(createTimestamp(offsetMinutes), NOW)).toBe(expectedText);
});

it.each([
  [7 * 1440 - 1, '7\u00a0days\u00a0left'],
  [1440, '1\u00a0day\u00a0left'],
  [1439, '23\u00a0hours\u00a0left'],
])('formats %d remaining minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatTimeLeft(createTimestamp(offsetMinutes), NOW)).toBe(expectedText);
});

it('formats a time ahead of the phone’s clock as just now', () => {
  expect(formatTimeAgo(createTimestamp(3), NOW)).toBe('just now');
});

it('uses the local calendar day for Yesterday', () => {
  expect(formatDay(createTimestamp(-31), NOW)).toBe('Yesterday');
});

it('includes the year of a date that is a year old', () => {
  expect(formatDay(createTimestamp(-365 * 1440), NOW)).toContain('2026');
});
