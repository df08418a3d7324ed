import { create } from 'zustand';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
  actions?: { label: string; onPress: () => void }[];
}

interface ToastStore {
  toast: Toast | null;
}

export const useToastStore = create<ToastStore>(() => ({ toast: null }));

export const showToast = (toast: Toast): void => useToastStore.setState({ toast });

export const dismissToast = (): void => useToastStore.setState({ toast: null });
