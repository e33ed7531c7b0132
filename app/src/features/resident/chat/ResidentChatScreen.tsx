import type { ReactNode } from 'react';
import { Conversation } from '@/features/chat/Conversation';
import { ApartmentSwitcher } from '@/features/resident/linking/ApartmentSwitcher';
import { HeaderButton, Text } from '@/shared/components/ui';
import { useThread } from '@/shared/hooks/useChat';
import { useCurrentApartment, useCurrentCompany } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { callPhone } from '@/shared/utils/phone';

export function ResidentChatScreen(): ReactNode {
  const t = useTranslation();
  const { name, phone } = useCurrentCompany();
  const query = useThread(useCurrentApartment().id);
  return (
    <Conversation
      isRoot
      side="resident"
      query={query}
      headerLeft={
        <Text
          role="heading"
          variant="heading"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          className="pl-1"
        >
          {name}
        </Text>
      }
      headerRight={
        <>
          {phone && (
            <HeaderButton
              icon="call-outline"
              label={t('common.call', { phone })}
              onPress={() => callPhone(phone)}
            />
          )}
          <ApartmentSwitcher />
        </>
      }
    />
  );
}
