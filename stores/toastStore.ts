import { create } from 'zustand';

import { playHaptic } from '@/lib/haptics';
import { getErrorText } from '@/lib/i18n';

export interface Toast {
  message: string;
  tone?: 'accent' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null; isTabBarVisible: boolean }>(() => ({
  toast: null,
  isTabBarVisible: false,
}));

export function reportTabBarVisible(isTabBarVisible: boolean): void {
  useToastStore.setState({ isTabBarVisible });
}

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  playHaptic('error');
  showToast({ message: getErrorText(error), tone: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function hideActionToast(): void {
  useToastStore.setState(({ toast }) => ({ toast: toast?.action ? null : toast }));
}
