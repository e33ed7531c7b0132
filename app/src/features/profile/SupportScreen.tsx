import {
  SUPPORT_TOPICS,
  supportMessageInputSchema,
  type SupportMessageInput,
} from '@podyezd/domain';
import { useContext, type ReactNode } from 'react';
import type { StackScreenProps } from '@/navigation/routes';
import { Callout, Card } from '@/shared/components/ui';
import { FormChips } from '@/shared/forms/FormChips';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useSendSupportMessage } from '@/shared/hooks/useAccount';
import { ApartmentContext, useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { showToast } from '@/store/overlayStore';

export function SupportScreen({ navigation }: StackScreenProps<'Support'>): ReactNode {
  const t = useTranslation();
  const { authId } = useCurrentUser();
  const apartment = useContext(ApartmentContext);
  const sendMessage = useSendSupportMessage();
  const form = useZodForm(supportMessageInputSchema, {
    topic: 'question',
    message: '',
    apartmentId: apartment?.id,
  });

  async function submitMessage(input: SupportMessageInput): Promise<void> {
    await sendMessage(input);
    showToast({ title: t('profile.supportSent') });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('profile.support')}
      form={form}
      submitLabel={t('common.send')}
      onSubmit={submitMessage}
    >
      <Card>
        <FormChips
          control={form.control}
          name="topic"
          label={t('profile.topic')}
          options={SUPPORT_TOPICS}
          getLabel={(topic) => t(`profile.topic_${topic}`)}
        />
        <FormField control={form.control} name="message" label={t('chat.message')} multiline />
      </Card>
      <Callout tone="info" message={t('profile.supportHint', { contact: authId })} />
    </FormScreen>
  );
}
