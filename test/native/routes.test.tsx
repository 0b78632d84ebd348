import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { findCalculator } from '@/calculators/registry';
import { createScenario } from '@/test/support/scenarios';

import { renderRoute } from './render-route';

function storeScenarios(...scenarios) {
  return AsyncStorage.multiSet(
    scenarios.map((data) => [`tuque:scenarios:${data.id}`, JSON.stringify({ version: 1, data })]),
  );
}

beforeEach(() => AsyncStorage.clear());

test.each([
  ['/', 'Categories'],
  ['/category/tax', 'Sales tax'],
  ['/saved', 'Save a calculation to find it here'],
  ['/compare', 'Nothing to compare yet'],
  ['/schedule', 'No schedule to show'],
  ['/rates', 'Federal brackets'],
  ['/settings', 'My figures'],
  ['/about', 'Data sources'],
  ['/no-such-page', 'Page not found'],
  ['/calculator/no-such-calculator', 'Page not found'],
])('%s shows "%s"', async (url, text) => {
  renderRoute(url);
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
});

test('the saved list shows each scenario with its headline', async () => {
  await storeScenarios(createScenario({ inputs: { amount: 10_000 } }));
  renderRoute('/saved');
  expect(await screen.findByText('Total with tax: $113.00')).toBeOnTheScreen();
});

test('the comparison shows the difference between two scenarios', async () => {
  await storeScenarios(
    createScenario({ id: 'a', inputs: { amount: 10_000 } }),
    createScenario({ id: 'b', inputs: { amount: 20_000 } }),
  );
  renderRoute('/compare?scenario=a');
  expect(await screen.findAllByText('Difference: +$113.00')).not.toHaveLength(0);
});

test('the back button goes to Home when a deep link left no history', async () => {
  renderRoute('/about');
  fireEvent.press(await screen.findByLabelText('Back'));
  expect(await screen.findByText('Categories')).toBeOnTheScreen();
});

test('a screen that throws offers a way to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const compute = jest.spyOn(findCalculator('sales-tax'), 'compute').mockImplementation(() => {
    throw new Error('injected failure');
  });
  renderRoute('/calculator/sales-tax');
  const homeButton = await screen.findByText('Go to Home');
  compute.mockRestore();
  consoleError.mockRestore();
  fireEvent.press(homeButton);
  expect(await screen.findByText('Categories')).toBeOnTheScreen();
});
