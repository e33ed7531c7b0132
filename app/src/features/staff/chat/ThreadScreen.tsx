import type { ReactNode } from 'react';
import { Conversation } from '@/features/chat/Conversation';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import { HeaderButton } from '@/shared/components/ui';
import { useThread } from '@/shared/hooks/useChat';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** `id` is the apartment's id. */
export function ThreadDetail({ id }: { id: string }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatAddress } = useFormatters();
  const query = useThread(id);
  return (
    <Conversation
      side="staff"
      query={query}
      title={query.data ? formatAddress(query.data.apartment) : t('chat.title')}
      headerRight={
        <HeaderButton
          icon="home-outline"
          label={t('register.apartment')}
          onPress={() => navigation.navigate('Account', { apartmentId: id })}
        />
      }
    />
  );
}

export function ThreadScreen({ route }: StackScreenProps<'Thread'>): ReactNode {
  return <ThreadDetail id={route.params.apartmentId} />;
}
