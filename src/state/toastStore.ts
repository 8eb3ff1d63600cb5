import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_TIMEOUT_MS = 2500;

type ToastMessage =
  'copied' | 'copyFailed' | 'expressionTooLong' | 'operatorRequired' | 'systemSettingsFailed';

interface ToastState {
  message: ToastMessage | null;
  showToast(message: ToastMessage): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set) => ({
    message: null,

    showToast(message) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => set({ message: null }), TOAST_TIMEOUT_MS);
      set({ message });
    },
  }));
}
