import { MAX_REASON_LENGTH } from '@podyezd/domain';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';

/** Asks for the reason of a staff action, which the resident will see, and then performs it. */
export function useReasonPrompt(): (
  actionLabel: string,
  onSubmit: (reason: string) => Promise<unknown>,
) => Promise<boolean> {
  const t = useTranslation();
  return (label, onSubmit) =>
    confirmAction({
      title: label,
      message: t('common.reasonHint'),
      label,
      input: { label: t('common.reason'), maxLength: MAX_REASON_LENGTH, onSubmit },
    });
}
