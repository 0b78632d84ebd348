import { useSyncExternalStore } from 'react';

import type { Notice } from '@/calculators/model';
import type { Message } from '@/locales/message';

export interface ToastContent extends Notice {
  action?: { label: Message; onPress: () => void };
}

let latestToast: ToastContent | null = null;
const listeners = new Set<() => void>();

function subscribeToToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useLatestToast(): ToastContent | null {
  return useSyncExternalStore(subscribeToToasts, () => latestToast);
}

export function showToast(content: ToastContent): void {
  latestToast = content;
  listeners.forEach((listener) => listener());
}

export function showSuccessToast(message: Message, action?: ToastContent['action']): void {
  showToast({ tone: 'success', message, action });
}

export function showErrorToast(message: Message): void {
  showToast({ tone: 'danger', message });
}
