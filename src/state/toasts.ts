import { create } from 'zustand';

import type { Phrase } from '../text/phrase';
import { shellText } from '../text/strings/shell';

const PLAIN_MS = 4000;
export const UNDO_MS = 5000;
const FAILURE_MS = 8000;

export interface Toast {
  message: Phrase;
  isFailure?: boolean;
  action?: { label: Phrase; run: () => void };
}

interface ToastState {
  current?: Toast;
  /** The offer to undo a delete has a place of its own, so that no other toast cuts it short. */
  undo?: Toast;
}

export const useToasts = create<ToastState>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToasts.setState({ current: undefined });
}

/** A toast that only confirms something gives way to the field that it might cover. */
export function dismissConfirmation(): void {
  const { current } = useToasts.getState();
  if (current && !current.action && !current.isFailure) dismissToast();
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  useToasts.setState({ current: toast });
  timer = setTimeout(dismissToast, toast.isFailure ? FAILURE_MS : toast.action ? UNDO_MS : PLAIN_MS);
}

export function showFailure(message: Phrase): void {
  showToast({ message, isFailure: true });
}

export function showWriteFailure(retry: () => void): void {
  showToast({ message: shellText.couldNotSave, isFailure: true, action: { label: shellText.retry, run: retry } });
}
