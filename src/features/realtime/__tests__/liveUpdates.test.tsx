import { createComplaint, createCouple, replyToCase } from '@test/factories';
import { press } from '@test/interactions';
import { setAppState } from '@test/platform/appState';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

class RefusedWebSocket {
  onclose?: (event: { code: number }) => void;
  constructor() {
    queueMicrotask(() => this.onclose?.({ code: 1006 }));
  }
  close() {}
}

const OriginalWebSocket = WebSocket;
afterEach(() => Object.assign(globalThis, { WebSocket: OriginalWebSocket }));

it('shows a new complaint on Home as it arrives', async () => {
  const { complainant, respondent } = await createCouple();
  await renderApp({ user: respondent });
  await screen.findByText('All quiet in court');

  await createComplaint(complainant);

  expect(
    await screen.findByRole('button', { name: /The soaking pan, From Jamie/ }),
  ).toBeOnTheScreen();
});

it('catches up on return to the foreground', async () => {
  const { complainant, respondent } = await createCouple();
  await renderApp({ user: respondent });
  await screen.findByText('All quiet in court');
  setAppState('background');
  await createComplaint(complainant);

  setAppState('active');

  expect(await screen.findByText('The soaking pan')).toBeOnTheScreen();
});

it('gets the verdict by polling when sockets are refused', async () => {
  Object.assign(globalThis, { WebSocket: RefusedWebSocket });
  const { complainant, respondent } = await createCouple();
  const { id } = await createComplaint(complainant);
  await renderApp({ user: complainant });
  await press(/The soaking pan/);
  await screen.findByText('Your side is sealed');

  await replyToCase(respondent, id);

  expect(
    await screen.findByLabelText(/^Share of the fault/, {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
