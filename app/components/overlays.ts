import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { IconName } from './Icon';
import type { Action } from './types';

export type Question = {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel?: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
  danger?: boolean;
};

export type ToastMessage = { text: string; action?: Action; failed?: boolean };

type Overlays = {
  question?: Question & { answer: (confirmed: boolean) => void };
  message?: ToastMessage;
  /** The mounted hosts, lowest first. */
  hosts: string[];
};

const TOAST_MS = 4000;
const LONG_TOAST_MS = 8000;

export const useOverlays = create<Overlays>(() => ({ hosts: [] }));

/** Resolves to whether the person agreed. A newer question declines an open one. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: undefined });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export const inform = (notice: Omit<Question, 'cancelLabel'>) =>
  confirm({ icon: 'information', ...notice, cancelLabel: null });

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast() {
  clearTimeout(toastTimer);
  useOverlays.setState({ message: undefined });
}

export function toast(text: string, options: Omit<ToastMessage, 'text'> = {}) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(
    dismissToast,
    options.action || options.failed ? LONG_TOAST_MS : TOAST_MS,
  );
  useOverlays.setState({ message: { text, ...options } });
  AccessibilityInfo.announceForAccessibility(text);
}
