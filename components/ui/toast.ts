import Toast from 'react-native-toast-message';

import type { Notice } from '@/calculators/model';
import type { Message } from '@/locales/message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export interface ToastContent extends Notice {
  action?: { label: Message; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const needsReadingTime = content.action !== undefined || content.tone !== 'success';
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: needsReadingTime ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showSuccessToast(message: Message, action?: ToastContent['action']): void {
  showToast({ tone: 'success', message, action });
}

export function showErrorToast(message: Message): void {
  showToast({ tone: 'danger', message });
}
