import { LANGUAGES, MAX_NAME_LENGTH } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useConfirmedSignOut } from '@/features/auth/useConfirmedSignOut';
import type { StackScreenProps } from '@/navigation/routes';
import {
  Avatar,
  Card,
  CardList,
  ChipGroup,
  FieldLabel,
  IconButton,
  ItemRow,
  Screen,
} from '@/shared/components/ui';
import { useDeleteAccount, useUpdateProfile } from '@/shared/hooks/useAccount';
import { useAppMode, useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { resetPageAddress } from '@/shared/platform/browserPage';
import { confirmAction } from '@/store/overlayStore';
import { THEME_OPTIONS, usePreferencesStore } from '@/store/preferencesStore';
import { useSessionStore } from '@/store/sessionStore';
import { InvitationCards } from './InvitationCards';
import { OwnApartments } from './OwnApartments';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

function IdentityCard(): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  const isResidentMode = useAppMode() === 'resident';
  const saveProfile = useUpdateProfile();

  function editName(): Promise<boolean> {
    const input = {
      label: t('profile.name'),
      initialText: user.name,
      maxLength: MAX_NAME_LENGTH,
      onSubmit: (name: string) => saveProfile({ name }),
    };
    return confirmAction({ title: t('profile.editName'), label: t('common.save'), input });
  }

  function toggleMode(): void {
    resetPageAddress();
    useSessionStore.setState({ prefersResidentMode: !isResidentMode });
  }

  return (
    <CardList isRaised>
      <ItemRow
        leading={<Avatar name={user.name} size={44} />}
        title={user.name}
        subtitle={user.authId}
      >
        <IconButton icon="create-outline" label={t('profile.editName')} onPress={editName} />
      </ItemRow>
      {user.role !== 'resident' && (
        <ItemRow
          appearance={{ icon: 'swap-horizontal', tone: 'violet' }}
          title={t(isResidentMode ? 'profile.workMode' : 'profile.residentMode')}
          onPress={toggleMode}
        />
      )}
    </CardList>
  );
}

function AppearanceCard(): ReactNode {
  const t = useTranslation();
  const preferences = usePreferencesStore();
  return (
    <Card>
      <FieldLabel label={t('profile.language')} />
      <ChipGroup
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        getLabel={(option) => t(`profile.option_${option}`)}
        onChange={(language) => usePreferencesStore.setState({ language })}
      />
      <FieldLabel label={t('profile.theme')} />
      <ChipGroup
        label={t('profile.theme')}
        options={THEME_OPTIONS}
        value={preferences.theme}
        getLabel={(option) => t(`profile.option_${option}`)}
        onChange={(theme) => usePreferencesStore.setState({ theme })}
      />
    </Card>
  );
}

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactNode {
  const t = useTranslation();
  const mode = useAppMode();
  const signOut = useConfirmedSignOut();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    if (
      await confirmAction({
        title: t('profile.deleteTitle'),
        message: t('profile.deleteHint'),
        label: t('profile.delete'),
      })
    )
      await deleteAccount();
  }

  return (
    <Screen title={t('profile.title')} hasOverlap>
      <IdentityCard />
      <InvitationCards />
      {mode === 'resident' && <OwnApartments />}
      <AppearanceCard />
      <CardList>
        <ItemRow
          appearance={{ icon: 'notifications', tone: 'amber' }}
          title={t('profile.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ItemRow
          appearance={{ icon: 'help-buoy', tone: 'cyan' }}
          title={t('profile.support')}
          onPress={() => navigation.navigate('Support')}
        />
      </CardList>
      <CardList>
        <ItemRow
          appearance={{ icon: 'log-out-outline', tone: 'neutral' }}
          title={t('profile.signOut')}
          hasChevron={false}
          onPress={signOut}
        />
        <ItemRow
          appearance={{ icon: 'trash', tone: 'danger' }}
          title={t('profile.delete')}
          titleColor="danger"
          hasChevron={false}
          onPress={confirmDeletion}
        />
      </CardList>
    </Screen>
  );
}
