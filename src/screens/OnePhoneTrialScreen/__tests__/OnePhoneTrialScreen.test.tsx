import { COMPLAINT_TEXT, createUser, REPLY_TEXT, setEnergy } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { setIsOffline } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const CONTINUE = 'I’m Sam, let me write';

async function writeTurnA(statement = COMPLAINT_TEXT) {
  const user = await createUser('Jamie');
  const app = await renderApp({ user });
  await screen.findByText('Not linked yet');
  await press('One-phone trial');
  await fillField('Their name', 'Sam');
  await fillField('Title', 'The soaking pan');
  await fillField('Your side', statement);
  return { user, ...app };
}

async function reachHandover() {
  const context = await writeTurnA();
  await press('Seal my side');
  await screen.findByRole('button', { name: CONTINUE });
  return context;
}

function expectTurnAHidden() {
  expect(screen.queryByDisplayValue(COMPLAINT_TEXT, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText(COMPLAINT_TEXT, { includeHiddenElements: true })).toBeNull();
}

it('judges two turns without a partner link', async () => {
  await reachHandover();

  await press(CONTINUE);
  await fillField('Your side', REPLY_TEXT);
  await press('Ask Judge Miso');

  expect(
    await screen.findByLabelText(/^Share of the fault: Jamie \d+%, Sam \d+%/),
  ).toBeOnTheScreen();
});

it('hides Turn A at the handover', async () => {
  await reachHandover();

  expectTurnAHidden();
});

it('resumes at the handover after going back from Turn B', async () => {
  await reachHandover();
  await press(CONTINUE);

  await press('Back');
  await press(/Unfinished one-phone trial/);
  await screen.findByRole('button', { name: CONTINUE });

  expectTurnAHidden();
});

it('restores Turn B’s text after a restart', async () => {
  const { restart } = await reachHandover();
  await press(CONTINUE);
  await fillField('Your side', REPLY_TEXT);

  await restart();
  await press('One-phone trial');
  await press(CONTINUE);

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue(REPLY_TEXT);
});

it('tells the second writer about the AI model and the account', async () => {
  await reachHandover();

  await press(CONTINUE);

  expect(await screen.findByText('An AI model reads what you write')).toBeOnTheScreen();
  expect(screen.getByText('The case is kept in Jamie’s account.')).toBeOnTheScreen();
});

it('discards both turns on Cancel trial', async () => {
  await reachHandover();

  await press('Cancel trial');
  await press('Delete and leave');
  await press('One-phone trial');

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue('');
});

it('finishes Turn A offline', async () => {
  await writeTurnA();
  setIsOffline(true);

  await press('Seal my side');

  expect(await screen.findByRole('button', { name: CONTINUE })).toBeOnTheScreen();
});

it('offers help at the end of Turn A, before the handover', async () => {
  await writeTurnA('he hit me last night and i am scared to go home');

  await press('Seal my side');

  expect(await screen.findByRole('button', { name: 'Someone to talk to' })).toBeOnTheScreen();
});

it('checks energy before anyone writes', async () => {
  const user = await createUser();
  await setEnergy(user, 0);
  await renderApp({ user });

  await press('One-phone trial');

  expect(await screen.findByRole('button', { name: 'Get energy' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your side')).toBeNull();
});
