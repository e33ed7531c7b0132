import type { FileImport, ImportPreview } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Button,
  ButtonRow,
  Callout,
  Caption,
  Card,
  CardList,
  FactRow,
  ItemRow,
  ProgressBar,
  QueryScreen,
  Screen,
  SpacedRow,
  type ScreenProps,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import {
  isImportRunning,
  useImport,
  usePublishImport,
  useRecheckImport,
  useWithdrawImport,
} from '@/shared/hooks/useImports';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';
import { ImportStatusTag } from './importLabels';
import { ImportSteps } from './ImportSteps';
import { ImportSummary } from './ImportSummary';
import { ProblemsCard } from './ProblemsCard';
import { UploadButton } from './UploadButton';

function PublishActions({
  fileImport: { id, kind, encoding, month },
  preview,
}: {
  fileImport: FileImport;
  preview: ImportPreview;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonth } = useFormatters();
  const publishImport = usePublishImport();
  const { errorCount: count, requiredConfirmations, charges } = preview;

  async function confirmAndPublish(): Promise<void> {
    const details = {
      month: charges?.expectedMonth && formatMonth(charges.expectedMonth),
      services: charges?.removedServices
        .map(({ service, accountCount }) => `${service} (${accountCount})`)
        .join(', '),
    };
    for (const confirmation of requiredConfirmations) {
      const isConfirmed = await confirmAction({
        title: t(`imports.confirm_${confirmation}`),
        message: t(`imports.hint_${confirmation}`, details),
        label: t('common.continue'),
        variant: 'primary',
      });
      if (!isConfirmed) return;
    }
    await publishImport(id, requiredConfirmations);
  }

  return (
    <>
      {count > 0 && <Callout tone="danger" message={t('imports.fixErrors', { count })} />}
      <ButtonRow>
        <UploadButton
          variant={count > 0 ? 'primary' : 'secondary'}
          label={t('imports.anotherFile')}
          options={{ kind, encoding, month: month ?? undefined }}
          onUploaded={(importId) => navigation.replace('Import', { importId })}
        />
        <Button label={t('common.publish')} isDisabled={count > 0} onPress={confirmAndPublish} />
      </ButtonRow>
    </>
  );
}

function StatusCard({ fileImport }: { fileImport: FileImport }): ReactNode {
  const t = useTranslation();
  const withdrawImport = useWithdrawImport();
  const recheckImport = useRecheckImport();
  const { id, kind, status, changedCount, progressPercent } = fileImport;
  const title = t(`imports.status_${status}`);

  async function confirmWithdrawal(): Promise<void> {
    if (
      await confirmAction({
        title: t('imports.withdraw'),
        message: t('imports.withdrawHint'),
        label: t('common.withdraw'),
      })
    )
      await withdrawImport(id);
  }

  if (status === 'checked') return null;
  if (status === 'expired') return <Callout tone="neutral" message={t('imports.expiredHint')} />;
  if (status === 'failed')
    return (
      <Callout tone="danger" message={t('imports.failedHint')}>
        <Button
          variant="text"
          label={t('common.retry')}
          onPress={() => recheckImport(id, fileImport.encoding)}
        />
      </Callout>
    );
  if (isImportRunning(fileImport)) {
    return (
      <Card>
        <ItemRow
          appearance={{ icon: 'sync', tone: 'blue' }}
          title={`${title}: ${progressPercent}%`}
          subtitle={t('imports.runningHint')}
        />
        <ProgressBar fraction={progressPercent / 100} label={title} />
      </Card>
    );
  }
  return (
    <Callout tone="success" message={t('imports.changedCount', { changedCount })}>
      {status === 'published' && kind === 'charges' && (
        <Button variant="text" label={t('imports.withdraw')} onPress={confirmWithdrawal} />
      )}
    </Callout>
  );
}

function LoadedImport({
  fileImport,
  query,
}: { fileImport: FileImport } & Pick<ScreenProps, 'query'>): ReactNode {
  const t = useTranslation();
  const { formatMonth, formatMoney } = useFormatters();
  const { isDesktop } = useLayout();
  const { kind, month, status, fileName, preview } = fileImport;
  // On a phone the summary would push blocking errors off the screen.
  const areProblemsFirst = !isDesktop && Boolean(preview?.errorCount);
  const hero = (
    <SpacedRow className="px-1">
      <Caption color="onHeader">{status === 'checked' ? t('imports.checkHint') : fileName}</Caption>
      <ImportStatusTag fileImport={fileImport} />
    </SpacedRow>
  );
  return (
    <Screen
      isWide
      query={query}
      title={month ? formatMonth(month) : t(`imports.kind_${kind}`)}
      hero={hero}
      headerRight={isDesktop && <ImportSteps status={status} />}
      footer={
        status === 'checked' &&
        preview && <PublishActions fileImport={fileImport} preview={preview} />
      }
    >
      <StatusCard fileImport={fileImport} />
      {preview && status !== 'checking' && (
        <>
          {areProblemsFirst && <ProblemsCard fileImport={fileImport} />}
          {preview.columns.length > 0 && <ImportSummary fileName={fileName} preview={preview} />}
          {!areProblemsFirst && <ProblemsCard fileImport={fileImport} />}
          <CardList title={t('imports.largestBills')}>
            {preview.charges?.largestAccounts.map(({ account, lineCount: count, amount }) => (
              <FactRow
                key={account}
                label={`${account} · ${t('imports.lineCount', { count })}`}
                value={formatMoney(amount)}
              />
            ))}
          </CardList>
        </>
      )}
    </Screen>
  );
}

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactNode {
  const t = useTranslation();
  const query = useImport(route.params.importId);
  return (
    <QueryScreen query={query} title={t('imports.importFile')}>
      {(fileImport) => <LoadedImport fileImport={fileImport} query={query} />}
    </QueryScreen>
  );
}
