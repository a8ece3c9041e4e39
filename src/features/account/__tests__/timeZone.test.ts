import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone } from '../timeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
  ['Asia/Kolkata', -330, 'Asia/Kolkata'],
  ['GMT+09:00', -540, 'Etc/GMT-9'],
  ['Etc/Unknown', 300, 'Etc/GMT+5'],
  [null, 0, 'UTC'],
])('reports %s at offset %d as %s', (timeZone, offsetMinutes, expectedName) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

  expect(getDeviceTimeZone()).toBe(expectedName);
});
