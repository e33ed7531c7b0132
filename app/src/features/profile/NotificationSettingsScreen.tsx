import { notificationSettingsSchema, type NotificationSettings } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { StackScreenProps } from '@/navigation/routes';
import { CardList, ChoiceRow } from '@/shared/components/ui';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useUpdateProfile } from '@/shared/hooks/useAccount';
import { useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { NotificationHint } from './NotificationHint';

const ALERT_TOPICS = ['notices', 'requests', 'bills', 'readings'] as const;

export function NotificationSettingsScreen({
  navigation,
}: StackScreenProps<'NotificationSettings'>): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  const saveProfile = useUpdateProfile();
  const form = useZodForm(notificationSettingsSchema, user.notificationSettings);

  const renderSetting = (name: keyof NotificationSettings): ReactNode => (
    <Controller
      key={name}
      control={form.control}
      name={name}
      render={({ field }) => (
        <ChoiceRow
          title={t(`profile.setting_${name}`)}
          subtitle={t(`profile.hint_${name}`, { contact: user.authId })}
          isChecked={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <FormScreen
      title={t('profile.notifications')}
      form={form}
      onSubmit={(notificationSettings) =>
        saveProfile({ notificationSettings }).then(navigation.goBack)
      }
    >
      <NotificationHint />
      <CardList title={t('profile.alertTopics')}>{ALERT_TOPICS.map(renderSetting)}</CardList>
      <CardList title={t('profile.closedApp')}>
        {renderSetting(user.email ? 'email' : 'sms')}
      </CardList>
    </FormScreen>
  );
}
