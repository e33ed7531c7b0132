import { MAX_ADDRESS_LENGTH, type Building } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, ItemRow, ListScreen, SearchField } from '@/shared/components/ui';
import {
  useCompanyBuildings,
  useCreateBuilding,
  useRenameBuilding,
} from '@/shared/hooks/useRegister';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';

/** Opens a dialog that adds a building, or renames the given one. */
export function useBuildingPrompt(): (building?: Building) => Promise<boolean> {
  const t = useTranslation();
  const createBuilding = useCreateBuilding();
  const renameBuilding = useRenameBuilding();
  return (building) =>
    confirmAction({
      title: t(building ? 'common.edit' : 'register.newBuilding'),
      label: t('common.save'),
      input: {
        label: t('common.address'),
        initialText: building?.addressText,
        maxLength: MAX_ADDRESS_LENGTH,
        onSubmit: (text) => (building ? renameBuilding(building.id, text) : createBuilding(text)),
      },
    });
}

export function BuildingsScreen(): ReactNode {
  const t = useTranslation();
  const [search, setSearch] = useState('');
  const query = useCompanyBuildings(search);
  const editBuilding = useBuildingPrompt();
  return (
    <ListScreen
      isGrouped
      title={t('register.buildings')}
      query={query}
      hero={<SearchField label={t('linking.search')} onSearch={setSearch} />}
      footer={
        <Button
          size="large"
          icon="add"
          label={t('register.newBuilding')}
          onPress={() => editBuilding()}
        />
      }
      emptyState={<EmptyState icon="business" title={t('common.nothingFound')} />}
      renderItem={(building) => (
        <ItemRow
          appearance={{ icon: 'business', tone: 'green' }}
          title={building.addressText}
          onPress={() => editBuilding(building)}
        />
      )}
    />
  );
}
