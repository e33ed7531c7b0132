import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { CardList, ItemRow, Screen } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOfficeSections } from './sections';

export function OfficeScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const sections = useOfficeSections();
  return (
    <Screen title={t('office.title')}>
      <CardList>
        {sections.map(({ name, params, labelKey, hintKey, ...appearance }) => (
          <ItemRow
            key={name}
            appearance={appearance}
            title={t(labelKey)}
            subtitle={t(hintKey)}
            onPress={() => navigation.dispatch(StackActions.push(name, params))}
          />
        ))}
      </CardList>
    </Screen>
  );
}
