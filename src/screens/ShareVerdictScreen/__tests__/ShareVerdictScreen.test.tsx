import { createCouple, createJudgedCase } from '@test/factories';
import { press } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///capture.png' }));

async function openPreview() {
  const couple = await createCouple();
  const { id, verdict } = await createJudgedCase(couple, { title: 'Riley’s pan' });
  const { device } = await renderApp({ user: couple.complainant, url: `gavelpaw://cases/${id}` });
  await press('Share verdict');
  await screen.findByRole('button', { name: 'Share image' });
  return { device, verdict };
}

it('shares the captured image', async () => {
  const { device } = await openPreview();

  await press('Share image');

  await waitFor(() =>
    expect(device.shareSheet.sharedItems).toEqual([{ type: 'image', uri: 'file:///capture.png' }]),
  );
});

it('hides the names in the title and summary too', async () => {
  await openPreview();

  await press('Show names', 'switch');

  expect(screen.getByText('Teal cat’s pan')).toBeOnTheScreen();
  expect(screen.queryByText(/Jamie|Riley/)).toBeNull();
});

it('hides the summary', async () => {
  const { verdict } = await openPreview();
  expect(screen.getByText(verdict.summary)).toBeOnTheScreen();

  await press('Show summary', 'switch');

  expect(screen.queryByText(verdict.summary)).toBeNull();
});
