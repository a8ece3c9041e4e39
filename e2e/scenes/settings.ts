import { PASSWORD } from '../fixtures/Account';
import type { Content } from '../fixtures/content';
import { createAccount } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { getAccountWithHistory, launchAsCouple } from './arrangements';
import type { Arrange, SceneGroup } from './types';

async function openSettings(phone: Phone, content: Content) {
  await phone.launch(await getAccountWithHistory(content));
  await phone.home.openSettings();
}

async function openUnlinkedSettings(phone: Phone) {
  await phone.launch(await createAccount());
  await phone.home.openSettings();
}

function tapRow(label: string, expectedText: string): Arrange {
  return async (phone, content) => {
    await openSettings(phone, content);
    await phone.tap(label);
    await phone.expectText(expectedText);
  };
}

export const settingsScenes: SceneGroup = {
  id: 'settings',
  title: 'Settings, help and app lock',
  scenes: [
    { id: 'linked', description: 'Linked', hasUserText: true, arrange: openSettings },
    {
      id: 'loading',
      description: 'Loading',
      arrange: async (phone) => {
        await phone.network.stall('GET /me');
        await phone.launch(await createAccount());
        await phone.tap('Settings');
        await phone.expectText('Help and account');
      },
    },
    {
      id: 'error',
      description: 'The server is unreachable',
      arrange: async (phone) => {
        await phone.network.refuse('GET /me');
        await phone.launch(await createAccount());
        await phone.tap('Settings');
        await phone.expectText('Help and account');
        await phone.expectText('We can’t reach Gavelpaw');
      },
    },
    {
      id: 'offline',
      description: 'Unlinked and offline, after a failed export',
      arrange: async (phone) => {
        await openUnlinkedSettings(phone);
        await phone.network.goOffline();
        await phone.tap('Export my data');
        await phone.expectText('We can’t reach Gavelpaw');
      },
    },
    {
      id: 'name',
      description: 'Display name',
      hasUserText: true,
      arrange: tapRow('Edit name', 'What shall the court call you?'),
    },
    {
      id: 'password',
      description: 'Change password, with a wrong current one',
      arrange: async (phone) => {
        phone.errors.allowStatus(403);
        await openUnlinkedSettings(phone);
        await phone.tap('Change password');
        await phone.fillFields({ 'Current password': 'not my password', 'New password': PASSWORD });
        await phone.tap('Save password');
        await phone.expectText('That isn’t your current password');
      },
    },
    {
      id: 'unlink',
      description: 'Unlinking',
      hasUserText: true,
      arrange: tapRow('Unlink', 'Any open case is withdrawn'),
    },
    { id: 'sign-out', description: 'Signing out', arrange: tapRow('Sign out', 'Sign out?') },
    {
      id: 'sign-out-draft',
      description: 'Signing out with a draft',
      arrange: async (phone, content) => {
        await launchAsCouple(phone, content);
        await phone.home.openComplaintForm();
        await phone.form.writeComplaint(content);
        await phone.goBack();
        await phone.home.openSettings();
        await phone.tap('Sign out');
        await phone.expectText('You have an unsent draft');
      },
    },
    {
      id: 'delete-account',
      description: 'Deleting the account',
      arrange: tapRow('Delete account', 'Delete your account?'),
    },
    {
      id: 'help',
      description: 'Someone to talk to',
      arrange: tapRow('Someone to talk to', 'You’re not alone'),
    },
    {
      id: 'lock',
      description: 'App lock',
      arrange: async (phone) => {
        await openUnlinkedSettings(phone);
        await phone.getSwitch('App lock').click();
        await phone.page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
        await phone.device.configure({ authenticationOutcome: 'failure' });
        await phone.restart();
        await phone.expectText('Gavelpaw is locked');
      },
    },
  ],
};
