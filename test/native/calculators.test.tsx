import AsyncStorage from '@react-native-async-storage/async-storage';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CATALOGUE } from '@/calculators/catalogue';

import { renderRoute } from './render-route';

beforeEach(() => AsyncStorage.clear());

test.each(CATALOGUE.map((entry) => entry.id))('%s renders its result, fields and charts', async (id) => {
  renderRoute(`/calculator/${id}`);
  await screen.findByTestId('headline');
  screen.queryAllByTestId('field-group').forEach((group) => fireEvent.press(group));
  // Plots draw only once they know their width.
  screen
    .queryAllByTestId('plot')
    .forEach((plot) => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } }));
  expect(screen.getByTestId('headline')).toHaveTextContent(/\S/);
});

test('typing an amount updates the headline', async () => {
  renderRoute('/calculator/sales-tax');
  fireEvent.changeText(await screen.findByLabelText('Price before tax'), '1,000');
  expect(screen.getByTestId('headline')).toHaveTextContent('$1,130.00');
});

test('an amount field opens the decimal keypad', async () => {
  renderRoute('/calculator/sales-tax');
  expect(await screen.findByLabelText('Price before tax')).toHaveProp('inputMode', 'decimal');
});

test('the platform picker changes the province', async () => {
  renderRoute('/calculator/sales-tax');
  await screen.findByTestId('headline');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Province or territory'));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'AB');
  expect(screen.getByTestId('headline')).toHaveTextContent('$105.00');
});
