import { EXPORT_FORMATS, EXPORT_KINDS, getMonthOfDate, type ExportKind } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  ItemRow,
  MonthStepper,
  Screen,
  type Appearance,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useToday } from '@/shared/hooks/useClock';
import { useSaveExport } from '@/shared/hooks/useCompany';
import { useTranslation } from '@/shared/i18n/useTranslation';

const EXPORT_APPEARANCES: Record<ExportKind, Appearance> = {
  readings: { icon: 'speedometer', tone: 'blue' },
  payments: { icon: 'card', tone: 'violet' },
  balances: { icon: 'wallet', tone: 'green' },
};

export function ExportsScreen(): ReactNode {
  const t = useTranslation();
  const { isDesktop } = useLayout();
  const saveExport = useSaveExport();
  const [month, setMonth] = useState(getMonthOfDate(useToday()));
  return (
    <Screen isRoot={isDesktop} title={t('office.exports')}>
      <Card>
        <MonthStepper month={month} onChange={setMonth} />
      </Card>
      {EXPORT_KINDS.map((kind) => (
        <Card key={kind}>
          <ItemRow
            appearance={EXPORT_APPEARANCES[kind]}
            title={t(`office.${kind}`)}
            subtitle={t(`office.export_${kind}`)}
          />
          <ButtonRow>
            {EXPORT_FORMATS.map((format) => (
              <Button
                key={format}
                variant="secondary"
                icon="download-outline"
                label={format.toUpperCase()}
                accessibilityLabel={`${t(`office.${kind}`)}: ${format.toUpperCase()}`}
                onPress={() => saveExport({ kind, month, format })}
              />
            ))}
          </ButtonRow>
        </Card>
      ))}
    </Screen>
  );
}
