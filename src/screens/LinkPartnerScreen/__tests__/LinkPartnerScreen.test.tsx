import { createClient, createCouple, createLinkCode, createUser, linkUsers } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { openUrl } from '@test/platform/linking';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

async function openLinkPartner() {
  const user = await createUser('Riley');
  const { device } = await renderApp({ user });
  await press(/^Link partner/);
  return { user, device };
}

it('links with a typed code after Confirm', async () => {
  const code = await createLinkCode(await createUser('Jamie'));
  await openLinkPartner();

  await fillField('Partner’s code', code.toLowerCase());
  await screen.findByText('Jamie invited you');
  await press('Confirm');

  expect(await screen.findByText('You & Jamie')).toBeOnTheScreen();
});

it('fills in the code of a link opened while running, without confirming it', async () => {
  const code = await createLinkCode(await createUser('Jamie'));
  const user = await createUser('Riley');
  await renderApp({ user });

  openUrl(`gavelpaw://link?code=${code}`);
  await screen.findByText('Jamie invited you');

  expect(screen.getByLabelText('Partner’s code')).toHaveDisplayValue(code);
  expect((await user.client.get('/me')).data.partner).toBeNull();
});

it('returns to Home when the partner confirms this user’s code', async () => {
  const { user } = await openLinkPartner();
  await screen.findByLabelText(/^Your code/);

  await linkUsers(user, await createUser('Jamie'));

  expect(await screen.findByRole('button', { name: /^You & Jamie/ })).toBeOnTheScreen();
});

it('says that the code is the user’s own', async () => {
  const { user } = await openLinkPartner();

  await fillField('Partner’s code', await createLinkCode(user));

  expect(await screen.findByText(/That’s your own code/)).toBeOnTheScreen();
});

it('says that the code has expired', async () => {
  const inviter = await createUser('Jamie');
  const code = await createLinkCode(inviter);
  await createClient().put('/dev/link-code', { userId: inviter.id, code, isExpired: true });
  await openLinkPartner();

  await fillField('Partner’s code', code);

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});

it('tells a linked user who opens an invite to unlink first', async () => {
  const { complainant: user } = await createCouple();

  await renderApp({ user, url: 'gavelpaw://link?code=ABC123' });

  expect(await screen.findByText('You’re linked with Riley')).toBeOnTheScreen();
});

it('shares the invite URL', async () => {
  const { user, device } = await openLinkPartner();

  await press('Share invite');

  const code = await createLinkCode(user);
  await waitFor(() =>
    expect(device.shareSheet.sharedItems[0].message).toContain(`/invite/${code}`),
  );
});
