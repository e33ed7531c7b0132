import { useAppNavigation } from '@/navigation/routes';
import { useAppMode } from '@/shared/hooks/useScope';
import { appendChatDraft } from '@/store/chatDraftStore';
import { selectApartment } from '@/store/sessionStore';

/** Opens the apartment's thread, adding `draft` to the composer. */
export function useOpenChat(apartmentId: string): (draft?: string) => void {
  const navigation = useAppNavigation();
  const isStaff = useAppMode() === 'staff';
  return (draft) => {
    if (draft) appendChatDraft(apartmentId, draft);
    if (isStaff) return navigation.navigate('Thread', { apartmentId });
    selectApartment(apartmentId);
    navigation.popTo('Main', { screen: 'Chat' });
  };
}
