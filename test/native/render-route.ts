import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

configure({ asyncUtilTimeout: 10_000 });

export function renderRoute(initialUrl: string) {
  return renderRouter('./app', { initialUrl });
}
