import { createContext, useContext, useRef, useState } from 'react';
import { getErrorMessage } from '@/shared/i18n/errorMessage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';
import { showDialog } from '@/store/overlayStore';

export type PressHandler = () => unknown;

/** Provided by a sheet to show errors in place: iOS cannot present the dialog over another modal. */
export const InlineErrorContext = createContext<((message: string) => void) | null>(null);

/** Ignores presses while an async `onPress` is running, and shows its error in a dialog. */
export function useAsyncPress(onPress?: PressHandler): { isBusy: boolean; handlePress(): void } {
  const t = useTranslation();
  const showInlineError = useContext(InlineErrorContext);
  const [isBusy, setIsBusy] = useState(false);
  // State updates are asynchronous, so a double tap is detected through a ref.
  const isRunningRef = useRef(false);

  async function awaitResult(result: Promise<unknown>): Promise<void> {
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await result;
    } catch (error) {
      playHaptic('error');
      const message = getErrorMessage(t, error);
      if (showInlineError) showInlineError(message);
      else void showDialog({ title: t('errors.title'), message, actions: [] });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  function handlePress(): void {
    if (isRunningRef.current) return;
    const result = onPress?.();
    if (result instanceof Promise) void awaitResult(result);
  }

  return { isBusy, handlePress };
}
