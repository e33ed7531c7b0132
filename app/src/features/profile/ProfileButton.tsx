import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { getInitials, Text, Touchable } from '@/shared/components/ui';
import { useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function ProfileButton(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useCurrentUser();
  return (
    <Touchable
      aria-label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
      className="h-11 w-11 items-center justify-center rounded-full bg-headerSelected"
    >
      <Text variant="smallStrong" color="onHeaderSelected" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Touchable>
  );
}
