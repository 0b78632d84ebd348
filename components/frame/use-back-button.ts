import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from '../use-stable-callback';

/** Makes Android's back button call `onPress` instead of leaving the screen, while the caller is mounted and focused. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useStableCallback(onPress);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handlePress();
        return true;
      });
      return () => subscription.remove();
    }, [handlePress]),
  );
}
