import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, TextInput } from 'react-native';

import { renderRoute } from './render-route';

test('focusing an example selects all of it', async () => {
  const setSelection = jest.fn();
  TextInput.prototype.setSelection = setSelection;
  renderRoute('/calculator/sales-tax');
  fireEvent(await screen.findByDisplayValue('100'), 'focus');
  expect(setSelection).toHaveBeenCalledWith(0, 3);
});

test('a switch has a native accessibility label', async () => {
  renderRoute('/settings');
  expect(await screen.findByLabelText('Haptic feedback')).toHaveProp('accessibilityLabel', 'Haptic feedback');
});

test('the headline is a native live region', async () => {
  renderRoute('/calculator/sales-tax');
  expect(await screen.findByTestId('headline')).toHaveProp('accessibilityLiveRegion', 'polite');
});

if (Platform.OS === 'android') {
  test('the back button clears a search instead of leaving the app', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    renderRoute('/');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'tip');
    await screen.findByTestId('search-results');
    const [, handleBackPress] = addEventListener.mock.lastCall;
    act(() => void handleBackPress());
    expect(await screen.findByText('Categories')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'ios') {
  test('the province wheel opens in a sheet and changes the result', async () => {
    renderRoute('/calculator/sales-tax');
    fireEvent.press(await screen.findByRole('button', { name: 'Province or territory' }));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'AB');
    expect(screen.getByTestId('headline')).toHaveTextContent('$105.00');
  });
}
