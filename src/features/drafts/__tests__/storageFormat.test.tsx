import { createCouple } from '@test/factories';
import { press } from '@test/interactions';
import { createDevice, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

// These literals are storage format v1. A later release must still open them.
const VALUES = '"statement":"Stored by format v1.","privateNote":"A note"';
const CASE_ID = '3f2c1a9e-7b4d-4e0a-9c11-5d6e7f8a9b0c';

it.each([
  ['complaintDraft', `{"values":{"title":"Stored",${VALUES}}}`],
  [
    'trialDraft',
    `{"caseId":"${CASE_ID}","turnA":{"name":"Jamie","partnerName":"Riley","title":"Stored",${VALUES}}}`,
  ],
  [
    'replyDrafts',
    `{"${CASE_ID}":{"values":{${VALUES}},"title":"Stored","complainantName":"Riley"}}`,
  ],
])('opens a v1 %s', async (keyName, json) => {
  const { complainant: user } = await createCouple();
  const device = createDevice();
  device.keyValueStorage.set(`v1/${user.id}/${keyName}`, json);
  await renderApp({ user, device });

  await press(/^Stored/);

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue('Stored by format v1.');
});
