import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores } from './storesContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays until the user acts on it or closes it. */
  isPersistent?: boolean;
}

export interface ToastState {
  toast: Toast | null;
  /** Changes with each toast, so that a repeated message gets its full time on screen. */
  toastId: number;
  showToast: (toast: Toast) => void;
  /** Does nothing if another toast has replaced `toast`. */
  dismissToast: (toast: Toast) => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    toastId: 0,
    showToast: (toast) => set((state) => ({ toast, toastId: state.toastId + 1 })),
    dismissToast: (toast) => set((state) => (state.toast === toast ? { toast: null } : state)),
  }));
}

export function useToastState(): ToastState {
  return useStore(useStores().toast);
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useStores().toast, (state) => state.showToast);
}
