import {
  isWarningFault,
  TEXT_ENCODINGS,
  type FileImport,
  type ImportProblem,
} from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TableHeader, TableRow, type TableColumn } from '@/features/staff/office/Table';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  Icon,
  PagedRows,
  SpacedRow,
  Tag,
  Text,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useImportProblems, useRecheckImport } from '@/shared/hooks/useImports';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { capitalizeText } from '@/shared/utils/text';
import { ENCODING_NAMES } from './importLabels';

function ProblemDescription({ field, fault, hint }: ImportProblem): ReactNode {
  const t = useTranslation();
  const isWarning = isWarningFault(fault);
  const description = t(`importFaults.${fault}`, { hint: hint ?? '' });
  const hasAccountHint = hint !== null && (fault === 'unknown' || fault === 'unassigned');
  return (
    <View className="max-w-full flex-row gap-2">
      <Icon
        name={isWarning ? 'warning' : 'close-circle'}
        size={18}
        color={isWarning ? 'warning' : 'danger'}
      />
      <View className="shrink">
        <Text variant="smallStrong">
          {field ? `${t(`imports.field_${field}`)}: ${description}` : capitalizeText(description)}
        </Text>
        {hasAccountHint && <Caption>{t('imports.accountHint', { hint })}</Caption>}
      </View>
    </View>
  );
}

function ProblemValue({ value, fault }: ImportProblem): ReactNode {
  return value ? <Tag tone={isWarningFault(fault) ? 'warning' : 'danger'} label={value} /> : null;
}

const COLUMNS: TableColumn<ImportProblem>[] = [
  { titleKey: 'imports.row', flex: 1, renderCell: ({ row }) => String(row || '—') },
  { titleKey: 'common.accountNumber', flex: 2, renderCell: ({ account }) => account },
  { titleKey: 'imports.value', flex: 3, renderCell: (problem) => <ProblemValue {...problem} /> },
  {
    titleKey: 'imports.problem',
    flex: 6,
    renderCell: (problem) => <ProblemDescription {...problem} />,
  },
];

function CompactProblem(problem: ImportProblem): ReactNode {
  const t = useTranslation();
  const location = [problem.row > 0 && `${t('imports.row')} ${problem.row}`, problem.account]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-1.5">
      <SpacedRow>
        {location !== '' && <Caption>{location}</Caption>}
        <ProblemValue {...problem} />
      </SpacedRow>
      <ProblemDescription {...problem} />
    </View>
  );
}

export function ProblemsCard({ fileImport }: { fileImport: FileImport }): ReactNode {
  const t = useTranslation();
  const { isDesktop } = useLayout();
  const recheckImport = useRecheckImport();
  const query = useImportProblems(fileImport);
  // Windows-1251 decodes any bytes, so a wrong choice of it shows up as a missing header.
  const mayNeedOtherEncoding = query.data?.some(
    ({ fault }) => fault === 'encoding_mismatch' || fault === 'header_not_found',
  );
  if (query.data?.length === 0) return null;
  return (
    <Card title={t('imports.problems')}>
      {isDesktop && <TableHeader columns={COLUMNS} className="-mx-4 bg-surfaceMuted px-4 py-2" />}
      <PagedRows
        query={query}
        renderItem={(problem) =>
          isDesktop ? (
            <TableRow columns={COLUMNS} item={problem} />
          ) : (
            <CompactProblem {...problem} />
          )
        }
      />
      {mayNeedOtherEncoding && (
        <ButtonRow>
          {TEXT_ENCODINGS.filter((encoding) => encoding !== fileImport.encoding).map((encoding) => (
            <Button
              key={encoding}
              variant="secondary"
              label={t('imports.readAs', { encoding: ENCODING_NAMES[encoding] })}
              onPress={() => recheckImport(fileImport.id, encoding)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}
