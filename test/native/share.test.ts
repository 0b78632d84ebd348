import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareText } from '@/lib/platform/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

test('the share sheet receives a file that holds the text', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = await new File(uri).text()));
  await shareText('result', 'Total: $113.00');
  expect(sharedText).toBe('Total: $113.00');
});

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('no activity found'))],
])('the temporary file is deleted after sharing %s', async (_outcome, implementation) => {
  shareAsync.mockImplementation(implementation);
  await shareText('result', 'Total: $113.00').catch(() => undefined);
  jest.runAllTimers();
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
