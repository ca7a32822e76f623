import { create } from 'zustand';

import type { Tone } from '@/src/theme';

interface ToastState {
  toast: { message: string; tone: Tone } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
