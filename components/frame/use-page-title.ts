import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { Message } from '@/locales/message';

import { useFormatter } from '../FormatterProvider';

export function usePageTitle(title: Message): void {
  const text = useFormatter().formatMessage(title);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${text} · Tuque`;
    }, [text]),
  );
}
