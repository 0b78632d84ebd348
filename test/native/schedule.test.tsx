import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { renderRoute } from './render-route';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Jest has no layout engine. FlashList's own setup file supplies measurements, but in 2.0.2 it also replaces FlashList
// with an export that does not exist, so the second call restores the real module.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

const MAX_MOUNTED_ROWS = 100;

/** Opens the schedule of the opening example: 400,000 at 5% over 25 years, paid monthly. */
async function openSchedule() {
  renderRoute('/calculator/mortgage-payment');
  fireEvent.press(await screen.findByText('Schedule'));
  await screen.findAllByTestId('schedule-row');
}

beforeEach(() => AsyncStorage.clear());

test('a row is announced with its column headings', async () => {
  await openSchedule();
  // 400,000 × (1.025^(1/6) − 1) = 1,649.57
  expect(
    screen.getByLabelText('No. 1, Payment $2,326.42, Interest $1,649.57, Principal $676.85, Balance $399,323.15'),
  ).toBeOnTheScreen();
});

test('a schedule of 300 payments mounts only the rows near the screen', async () => {
  await openSchedule();
  expect(screen.getAllByTestId('schedule-row').length).toBeLessThan(MAX_MOUNTED_ROWS);
});

test('the by-year view totals twelve payments in a row', async () => {
  await openSchedule();
  fireEvent.press(screen.getByText('By year'));
  // 12 × 2,326.42
  expect(await screen.findByLabelText(/^Year 1, Payment \$27,917\.04,/)).toBeOnTheScreen();
});

test('the share sheet receives a CSV with a heading and every payment', async () => {
  let records;
  shareAsync.mockImplementation(async (uri) => (records = (await new File(uri).text()).trimEnd().split('\r\n')));
  await openSchedule();
  fireEvent.press(screen.getByLabelText('Share as a spreadsheet (CSV)'));
  await waitFor(() => expect(records).toHaveLength(301));
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/tuque-mortgage-payment\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
