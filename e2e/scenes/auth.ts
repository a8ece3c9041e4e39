import { PASSWORD } from '../fixtures/Account';
import { createAccount } from '../fixtures/factories';
import type { SceneGroup } from './types';

export const authScenes: SceneGroup = {
  id: 'auth',
  title: 'Welcome and sign-in',
  scenes: [
    {
      id: 'welcome',
      description: 'Welcome',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.expectText('One very fair cat');
      },
    },
    {
      id: 'welcome-invited',
      description: 'Welcome, opened from an invite',
      arrange: async (phone) => {
        await phone.launch(null, { path: '/invite/ABC123' });
        await phone.expectText('Your invite is waiting');
      },
    },
    {
      id: 'welcome-session-ended',
      description: 'Welcome, after the session ended',
      arrange: async (phone) => {
        const account = await createAccount();
        await account.request('POST /auth/logout', { refreshToken: account.tokens.refreshToken });
        phone.errors.allowStatus(401);
        await phone.launch(account);
        await phone.expectText('You’ve been signed out. Sign in');
      },
    },
    {
      id: 'age',
      description: 'Birth year',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.tap('Get started');
        await phone.expectText('what year were you born');
      },
    },
    {
      id: 'age-invalid',
      description: 'Birth year, with an inline error',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.tap('Get started');
        await phone.fillFields({ 'Birth year': '96' });
        await phone.tap('Continue');
        await phone.expectText('in four digits');
      },
    },
    {
      id: 'age-birthday',
      description: 'Turning 14 this year',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.auth.submitAge(14);
        await phone.expectText('Have you had your birthday');
      },
    },
    {
      id: 'age-refused',
      description: 'Under 14',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.auth.submitAge(13);
        await phone.expectText('Not just yet');
      },
    },
    {
      id: 'sign-up',
      description: 'Create account',
      hasUserText: true,
      arrange: async (phone, { nameA }) => {
        await phone.launch(null);
        await phone.auth.submitAge(30);
        await phone.fillFields({ 'Your name': nameA, Email: 'jamie@example.com' });
      },
    },
    {
      id: 'sign-up-invalid',
      description: 'Create account, with inline errors',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.auth.submitAge(30);
        await phone.fillFields({ Email: 'jamie@example', Password: 'cat' });
        await phone.tap('Create account');
        await phone.expectText('Enter an email like');
      },
    },
    {
      id: 'sign-in-pending',
      description: 'Sign in, waiting for the server',
      arrange: async (phone) => {
        await phone.network.stall('POST /auth/login');
        await phone.launch(null);
        await phone.auth.signIn('jamie@example.com');
        await phone.page.locator('[aria-busy=true]').waitFor();
      },
    },
    {
      id: 'sign-in-refused',
      description: 'Sign in, wrong password',
      arrange: async (phone) => {
        phone.errors.allowStatus(401);
        await phone.launch(null);
        await phone.auth.signIn('sam@example.com');
        await phone.expectText('That email and password don’t match');
      },
    },
    {
      id: 'forgot-password',
      description: 'Forgot password',
      arrange: async (phone) => {
        await phone.launch(null);
        await phone.tap('I already have an account');
        await phone.tap('Forgot password?');
        await phone.expectText('I’ll send a 6-digit code');
      },
    },
    {
      id: 'reset-password',
      description: 'New password, with a wrong code',
      arrange: async (phone) => {
        phone.errors.allowStatus(400);
        await phone.launch(null);
        await phone.auth.requestResetCode((await createAccount()).email);
        await phone.fillFields({ '6-digit code': '482913', 'New password': PASSWORD });
        await phone.tap('Save and sign in');
        await phone.expectText('That code is wrong or has expired');
      },
    },
  ],
};
