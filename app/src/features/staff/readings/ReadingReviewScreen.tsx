import { parseDecimal, type CompanyReading } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DialChangeFields } from '@/features/meters/DialChangeFields';
import { ViolationCallout } from '@/features/meters/MeasurementSummary';
import {
  readingFormSchema,
  toReadingFormValues,
  useMeasurement,
} from '@/features/meters/readingForm';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import { PhotoGallery } from '@/shared/components/photos/PhotoGallery';
import {
  Button,
  ButtonRow,
  Callout,
  Card,
  FactRow,
  QueryScreen,
  Screen,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { FormField } from '@/shared/forms/FormField';
import { useReasonPrompt } from '@/shared/forms/useReasonPrompt';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAcceptReading, useCompanyReading, useRejectReading } from '@/shared/hooks/useMeters';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';
import { showToast } from '@/store/overlayStore';
import { CompanyReadingCard } from './CompanyReadingCard';

function ReadingSummary({ reading }: { reading: CompanyReading }): ReactNode {
  return (
    <>
      <CompanyReadingCard reading={reading} />
      {reading.photoUrl && (
        <PhotoGallery urls={[reading.photoUrl]} thumbnailClassName="h-52 w-full" />
      )}
      {reading.reviewReason && <Callout tone="info" message={reading.reviewReason} />}
    </>
  );
}

function ReviewForm({ reading }: { reading: CompanyReading }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { isDetailPane } = useLayout();
  const { formatQuantity } = useFormatters();
  const askForReason = useReasonPrompt();
  const acceptReading = useAcceptReading();
  const rejectReading = useRejectReading();
  const form = useZodForm(readingFormSchema, toReadingFormValues(reading, useLanguage()));
  const measurement = useMeasurement(form, reading.previousValue);
  const isCorrection =
    parseDecimal(useWatch({ control: form.control, name: 'value' })) !== reading.value;

  function finishReview(): void {
    showToast({ title: t('common.saved') });
    if (!isDetailPane) navigation.goBack();
  }

  const submitApproval = form.handleSubmit(async (values) => {
    const saveApproval = (reason?: string): Promise<void> =>
      acceptReading(reading.id, { ...values, reason }).then(finishReview);
    await (isCorrection ? askForReason(t('common.correct'), saveApproval) : saveApproval());
  });

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.reject')}
        onPress={() =>
          askForReason(t('common.reject'), (reason) =>
            rejectReading(reading.id, reason).then(finishReview),
          )
        }
      />
      <Button
        label={t(isCorrection ? 'common.correct' : 'office.accept')}
        isDisabled={measurement?.ok === false}
        onPress={submitApproval}
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('meters.reading')} footer={footer}>
      <ReadingSummary reading={reading} />
      <Card>
        <FormField
          control={form.control}
          name="value"
          label={t('meters.reading')}
          inputMode="decimal"
        />
        {measurement?.ok && (
          <FactRow
            label={t('meters.consumption')}
            value={
              measurement.consumption && formatQuantity(measurement.consumption, reading.meter.unit)
            }
          />
        )}
        {measurement?.ok === false && <ViolationCallout violation={measurement.violation} />}
        <DialChangeFields form={form} previousValue={reading.previousValue} />
      </Card>
    </Screen>
  );
}

export function ReadingReview({ id }: { id: string }): ReactNode {
  const t = useTranslation();
  const query = useCompanyReading(id);
  return (
    <QueryScreen query={query} title={t('meters.reading')}>
      {(reading) =>
        reading.status === 'accepted' || reading.status === 'pending' ? (
          <ReviewForm reading={reading} />
        ) : (
          <Screen title={t('meters.reading')}>
            <ReadingSummary reading={reading} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export function ReadingReviewScreen({ route }: StackScreenProps<'ReadingReview'>): ReactNode {
  return <ReadingReview id={route.params.readingId} />;
}
