import { getVerificationStatus, type Meter } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { Button, Callout } from '@/shared/components/ui';
import { useToday } from '@/shared/hooks/useClock';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getMeterName } from './meterLabels';

export function VerificationCallout({ meter }: { meter: Meter }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (!meter.verifiedUntil || meter.retiredAt) return null;
  const status = getVerificationStatus(meter.verifiedUntil, today);
  if (status === 'valid') return null;

  const description = t('meters.verificationDraft', {
    meter: getMeterName(t, meter),
    serial: meter.serial,
  });
  const category = meter.unit === 'kWh' ? 'electrical' : 'plumbing';
  return (
    <Callout
      tone="warning"
      message={t(`meters.verification_${status}`, { date: formatDate(meter.verifiedUntil) })}
    >
      <Button
        variant="text"
        label={t('requests.callTradesperson')}
        onPress={() => navigation.navigate('NewRequest', { category, description })}
      />
    </Callout>
  );
}
