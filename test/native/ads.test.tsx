import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { ServicesContext } from '@/components/services-context';
import { localAdProvider } from '@/dev/stand-ins/ad-provider';
import { localBilling } from '@/dev/stand-ins/billing';
import type { AdProvider } from '@/services/ad-provider';
import type { Services } from '@/services/services';

import './render-route';

const WATCH_VIDEO = 'Watch video for 6 h ad-free';

function renderWithAds(initialUrl: string, overrides: Partial<AdProvider>, otherServices?: Services) {
  const adProvider = { ...localAdProvider, showBanner: () => <Text>Banner</Text>, ...overrides };
  const services = { adProvider, ...otherServices };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

beforeEach(() => AsyncStorage.clear());

test('a banner that fails to load leaves no gap', async () => {
  const subscribe = jest.fn(localAdProvider.subscribe);
  renderWithAds('/', { subscribe });
  await screen.findByText('Banner');

  act(() => subscribe.mock.lastCall![0]({ type: 'loadFailed', format: 'banner' }));
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

test('Home renders when the banner throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  renderWithAds('/', {
    showBanner() {
      throw new Error('ad SDK crashed');
    },
  });
  expect(await screen.findByText('Categories')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a video that fails to load shows an error', async () => {
  renderWithAds('/settings', { loadRewarded: () => Promise.reject(new Error('no fill')) });
  fireEvent.press(await screen.findByText(WATCH_VIDEO));
  expect(await screen.findByText(/No video is available/)).toBeOnTheScreen();
});

test('a video that is closed early earns nothing', async () => {
  const showRewarded = jest.fn(async () => undefined);
  renderWithAds('/settings', { showRewarded });
  const button = await screen.findByText(WATCH_VIDEO);
  await act(async () => fireEvent.press(button));

  expect(showRewarded).toHaveBeenCalled();
  expect(screen.queryByText(/remaining/)).toBeNull();
});

test('without a server address there is no buy or restore button', async () => {
  renderWithAds('/settings', {}, { billing: localBilling });
  await screen.findByText(WATCH_VIDEO);
  expect(screen.queryByText(/Remove Ads|Restore purchase/)).toBeNull();
});

test('the purchase sheet opens when the store gives no price', async () => {
  const billing = { ...localBilling, getPrice: () => Promise.reject(new Error('store is offline')) };
  renderWithAds('/settings', {}, { billing, apiUrl: 'https://api.example.com' });
  fireEvent.press(await screen.findByText('Remove Ads'));
  expect(await screen.findByText('Buy')).toBeOnTheScreen();
});
