import { createUser } from '@test/factories';
import { press } from '@test/interactions';
import { setIsOffline } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
}));

async function openHelpOffline(regionCode) {
  jest.mocked(useLocales).mockReturnValue([{ regionCode }]);
  const user = await createUser();
  setIsOffline(true);
  await renderApp({ user });
  await press('Settings');
  await press('Someone to talk to');
}

test.each([
  ['US', 'tel:988'],
  ['GB', 'tel:116123'],
  ['CA', 'tel:988'],
  ['AU', 'tel:131114'],
  ['KR', 'tel:109'],
])('in region %s the crisis line dials %s', async (regionCode, expectedUrl) => {
  await openHelpOffline(regionCode);

  await press(/^Call .* can’t go on$/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each(['BR', null])('in region %s only the directories are offered', async (regionCode) => {
  await openHelpOffline(regionCode);

  await press(/findahelpline\.com/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://findahelpline.com');
  expect(screen.queryByRole('link', { name: /^Call/ })).not.toBeOnTheScreen();
});

test('a device that cannot call shows the number to dial', async () => {
  await openHelpOffline('US');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity handles the intent'));

  await press(/800-799-7233/, 'link');

  expect(await screen.findByText(/Dial 800-799-7233 from any phone/)).toBeOnTheScreen();
});
