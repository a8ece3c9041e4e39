import {
  createAccount,
  createAnsweredCase,
  createCouple,
  createFailedCase,
} from '../fixtures/factories';
import { getAccountWithHistory, launchAsCouple } from './arrangements';
import type { SceneGroup } from './types';

export const homeScenes: SceneGroup = {
  id: 'home',
  title: 'Home',
  scenes: [
    {
      id: 'linked',
      description: 'A case to answer and a new verdict',
      hasUserText: true,
      arrange: async (phone, content) => {
        await phone.launch(await getAccountWithHistory(content));
        await phone.home.waitUntilLoaded();
        await phone
          .getButton(/New verdict$/)
          .first()
          .waitFor();
      },
    },
    {
      id: 'first-run',
      description: 'First run',
      arrange: async (phone) => {
        await phone.launch(await createAccount());
        await phone.home.waitUntilLoaded();
      },
    },
    {
      id: 'in-progress',
      description: 'Waiting, judging and failed cases, and no energy',
      hasUserText: true,
      arrange: async (phone, content) => {
        const couple = await createCouple(content);
        await createFailedCase(couple, { ...content, title: 'Left on read' });
        await createAnsweredCase(couple, {
          content: { ...content, title: 'Thermostat wars' },
          directive: '[slow]',
        });
        await couple.jamie.fileComplaint(content);
        await couple.jamie.setBalance(0);
        await phone.launch(couple.jamie);
        await phone.home.waitUntilLoaded();
      },
    },
    {
      id: 'offline-draft',
      description: 'Started offline, with a draft',
      hasUserText: true,
      arrange: async (phone, content) => {
        await launchAsCouple(phone, content);
        await phone.home.openComplaintForm();
        await phone.form.writeComplaint(content);
        await phone.network.goOffline();
        await phone.restart();
        await phone.expectText('The court is out of reach');
      },
    },
    {
      id: 'notifications-denied',
      description: 'Notifications denied',
      arrange: async (phone) => {
        const { jamie } = await createCouple();
        await jamie.setBalance(18);
        await phone.launch(jamie, { fakes: { permissionPromptOutcome: 'denied' } });
        await phone.home.waitUntilLoaded();
        await phone.expectText('Notifications are off');
      },
    },
    {
      id: 'loading',
      description: 'Loading',
      arrange: async (phone) => {
        await phone.network.stall('GET *');
        await phone.launch(await createAccount());
        await phone.expectLoading();
      },
    },
    {
      id: 'error',
      description: 'The server is unreachable',
      arrange: async (phone) => {
        await phone.network.blockSockets();
        await phone.network.refuse('GET *');
        await phone.launch(await createAccount());
        await phone.expectText('We can’t reach Gavelpaw');
      },
    },
  ],
};
