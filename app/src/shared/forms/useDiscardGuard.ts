import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';

/** Asks before leaving a screen that has unsaved input; this covers Android's back button too. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const t = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmAction({ title: t('common.discardTitle'), label: t('common.discard') }))
      navigation.dispatch(data.action);
  });
}
