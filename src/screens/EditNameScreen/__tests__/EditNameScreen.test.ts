import { createUser } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { failRequests, requestLog } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
  await renderApp({ user: await createUser('Jamie') });
  await press('Settings');
  await press(/^Edit name/);
});

test('Settings shows the saved name, trimmed', async () => {
  await fillField('Display name', '  지민 🐱 ');

  await press('Save');

  expect(await screen.findByRole('button', { name: /^Edit name, 지민 🐱,/ })).toBeOnTheScreen();
});

test('a blank name is refused without a request', async () => {
  await fillField('Display name', '   ');
  requestLog.length = 0;

  await press('Save');

  expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
  expect(requestLog).not.toContain('PATCH /me');
});

test('a failed save keeps the typed name', async () => {
  failRequests('PATCH /me');
  await fillField('Display name', 'Jay');

  await press('Save');

  await screen.findByText(/We can’t reach Gavelpaw/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Jay');
});
