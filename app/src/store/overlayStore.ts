import { create } from 'zustand';

interface DialogAction<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogOptions<Value> {
  title: string;
  message?: string;
  actions: DialogAction<Value>[];
  /** Adds a required text field. */
  input?: {
    label: string;
    initialText?: string;
    maxLength: number;
    onSubmit(text: string): Promise<unknown>;
  };
}

export interface Toast {
  title: string;
  body?: string;
  /** The deep link that tapping the toast opens. */
  path?: string;
}

interface OverlayState {
  dialog: (DialogOptions<unknown> & { close(value: unknown): void }) | null;
  toast: Toast | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ dialog: null, toast: null }));

/** Resolves to the chosen action's value, or to null when the dialog is dismissed. */
export function showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null> {
  useOverlayStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    const close = (value: unknown): void => {
      useOverlayStore.setState({ dialog: null });
      resolve(value as Value | null);
    };
    useOverlayStore.setState({ dialog: { ...options, close } });
  });
}

type ConfirmationOptions = Omit<DialogOptions<true>, 'actions'> & Omit<DialogAction<true>, 'value'>;

export async function confirmAction({
  label,
  variant = 'danger',
  ...options
}: ConfirmationOptions): Promise<boolean> {
  return (await showDialog({ ...options, actions: [{ label, variant, value: true }] })) ?? false;
}

export function showToast(toast: Toast | null): void {
  useOverlayStore.setState({ toast });
}
