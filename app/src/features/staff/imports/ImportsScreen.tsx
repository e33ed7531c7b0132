import {
  getMonthOfDate,
  TEXT_ENCODINGS,
  type ImportKind,
  type TextEncoding,
} from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { AccountPickerButton } from '@/features/staff/register/AccountPickerButton';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Button,
  ButtonRow,
  Card,
  ChipGroup,
  FieldLabel,
  ItemRow,
  ListScreen,
  MonthStepper,
  SectionHeader,
  Text,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useToday } from '@/shared/hooks/useClock';
import { useImports, useSaveTemplate } from '@/shared/hooks/useImports';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { ENCODING_NAMES, ImportStatusTag } from './importLabels';
import { UploadButton } from './UploadButton';

function NewImportCard({ kind }: { kind: ImportKind }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const saveTemplate = useSaveTemplate();
  const [month, setMonth] = useState(getMonthOfDate(useToday()));
  const [encoding, setEncoding] = useState<TextEncoding>('utf-8');
  const hasMonth = kind === 'charges';
  return (
    <Card>
      <ItemRow
        appearance={{ icon: 'document-text', tone: 'green' }}
        title={t('imports.formats')}
        subtitle={t(`imports.columns_${kind}`)}
      />
      {hasMonth && (
        <>
          <FieldLabel label={t('imports.month')} />
          <MonthStepper month={month} onChange={setMonth} />
        </>
      )}
      <FieldLabel label={t('imports.encoding')} hint={t('imports.encodingHint')} />
      <ChipGroup
        label={t('imports.encoding')}
        options={TEXT_ENCODINGS}
        value={encoding}
        getLabel={(option) => ENCODING_NAMES[option]}
        onChange={setEncoding}
      />
      <UploadButton
        size="large"
        label={t('imports.chooseFile')}
        options={{ kind, encoding, month: hasMonth ? month : undefined }}
        onUploaded={(importId) => navigation.navigate('Import', { importId })}
      />
      <ButtonRow>
        <Button
          variant="text"
          icon="download-outline"
          label={t('imports.template')}
          onPress={() => saveTemplate(kind)}
        />
        {hasMonth && (
          <AccountPickerButton
            variant="text"
            label={t('imports.enterByHand')}
            onSelect={(apartmentId) => navigation.navigate('BillEditor', { apartmentId })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function ImportsScreen({ navigation, route }: StackScreenProps<'Imports'>): ReactNode {
  const t = useTranslation();
  const { kind } = route.params;
  const { formatDayAndTime, formatMonth } = useFormatters();
  const { isDesktop } = useLayout();
  const query = useImports(kind);
  return (
    <ListScreen
      isGrouped
      isRoot={isDesktop && kind === 'charges'}
      title={t(`imports.kind_${kind}`)}
      query={query}
      emptyState={
        <Card>
          <Text color="textMuted">{t('imports.empty')}</Text>
        </Card>
      }
      renderItem={(fileImport) => (
        <ItemRow
          title={fileImport.fileName}
          subtitle={[
            fileImport.month && formatMonth(fileImport.month),
            formatDayAndTime(fileImport.createdAt),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.navigate('Import', { importId: fileImport.id })}
        >
          <ImportStatusTag fileImport={fileImport} />
        </ItemRow>
      )}
    >
      <NewImportCard kind={kind} />
      <SectionHeader title={t('imports.history')} />
    </ListScreen>
  );
}
