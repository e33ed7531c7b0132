import { measureConsumption, readingValueSchema, type Meter } from '@podyezd/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SERVICE_APPEARANCES } from '@/features/bills/serviceAppearance';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { PhotoPicker, UploadProgress } from '@/shared/components/photos/PhotoPicker';
import { Button, Callout, Caption, Card, ItemRow, type ButtonProps } from '@/shared/components/ui';
import { useDiscardGuard } from '@/shared/forms/useDiscardGuard';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAsyncPress } from '@/shared/hooks/useAsyncPress';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DialChangeFields } from './DialChangeFields';
import { DialInput } from './DialInput';
import { MeasurementSummary } from './MeasurementSummary';
import { getMeterName } from './meterLabels';
import { readingFormSchema, useMeasurement, type ReadingForm } from './readingForm';
import { ReadingLayout } from './ReadingLayout';
import { useReadingSubmission } from './useReadingSubmission';

/** A partly typed number is usually lower than the previous one, so violations wait for a pause. */
const VALIDATION_DELAY_MS = 700;

function useIsTyping(text: string): boolean {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), VALIDATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== debouncedText;
}

function DialCard({
  form,
  meter,
  onSubmit,
}: {
  form: ReadingForm;
  meter: Meter;
  onSubmit(): void;
}): ReactNode {
  const t = useTranslation();
  const { formatMonthName } = useFormatters();
  const { month } = useReadingWindow().current;
  const isResident = useAppMode() === 'resident';
  const openChat = useOpenChat(meter.apartmentId);
  const { value: text, onChange } = useController({ control: form.control, name: 'value' }).field;
  const isTyping = useIsTyping(text);
  const measurement = useMeasurement(form, meter.lastReading?.value ?? null);
  const violation = !isTyping && measurement?.ok === false ? measurement.violation : null;
  const isMalformed = !isTyping && text !== '' && !readingValueSchema.safeParse(text).success;

  function disputePreviousReading(): void {
    // The typed value moves into the chat draft. Navigation waits for the reset to lift the guard.
    form.reset();
    setTimeout(() =>
      openChat(
        t('meters.disputeDraft', {
          meter: getMeterName(t, meter),
          serial: meter.serial,
          value: text,
        }),
      ),
    );
  }

  return (
    <Card isRaised>
      <ItemRow
        appearance={SERVICE_APPEARANCES[meter.type]}
        title={t('meters.readingFor', { month: formatMonthName(month) })}
        subtitle={`${getMeterName(t, meter)}, ${t(`meters.unit_${meter.unit}`)}`}
      />
      <DialInput
        text={text}
        unit={meter.unit}
        hasError={isMalformed || violation !== null}
        onChangeText={onChange}
        onSubmit={onSubmit}
      />
      {isMalformed ? (
        <Callout tone="danger" message={t('validation.reading_invalid')} />
      ) : (
        <MeasurementSummary
          meter={meter}
          measurement={measurement?.ok || violation ? measurement : null}
        />
      )}
      {isResident && violation === 'reading_lower_than_previous' && (
        <Button
          variant="text"
          icon="chatbubble-ellipses-outline"
          label={t('meters.previousIsWrong')}
          onPress={disputePreviousReading}
        />
      )}
    </Card>
  );
}

function SubmitButton({
  form,
  meter,
  ...props
}: { form: ReadingForm; meter: Meter } & Pick<ButtonProps, 'isBusy' | 'onPress'>): ReactNode {
  const t = useTranslation();
  const text = useWatch({ control: form.control, name: 'value' });
  const measurement = useMeasurement(form, meter.lastReading?.value ?? null);
  const isInvalid = !readingValueSchema.safeParse(text).success || measurement?.ok === false;
  useDiscardGuard(text !== '' && !props.isBusy);
  return (
    <Button
      {...props}
      size="large"
      label={t('meters.submitReading')}
      isDisabled={isInvalid && !props.isBusy}
    />
  );
}

interface ReadingEntryProps {
  meter: Meter;
  nextMeter: Meter | undefined;
  onSubmitted(): void;
}

/** Only `DialCard` and `SubmitButton` subscribe to the typed value, so typing redraws nothing else. */
export function ReadingEntry({ meter, nextMeter, onSubmitted }: ReadingEntryProps): ReactNode {
  const t = useTranslation();
  const isResident = useAppMode() === 'resident';
  const form = useZodForm(readingFormSchema, { value: '', dialChange: null });
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const sendReading = useReadingSubmission(meter);
  const previousValue = meter.lastReading?.value ?? null;

  const { isBusy, handlePress } = useAsyncPress(
    form.handleSubmit(async (values) => {
      const measurement = measureConsumption(previousValue, values.value, values.dialChange);
      if (measurement.ok && (await sendReading(values, measurement.consumption, photoUris)))
        onSubmitted();
    }),
  );

  return (
    <ReadingLayout
      meter={meter}
      footer={
        <>
          <UploadProgress />
          <SubmitButton form={form} meter={meter} isBusy={isBusy} onPress={handlePress} />
        </>
      }
    >
      <DialCard form={form} meter={meter} onSubmit={handlePress} />
      {isResident && (
        <Card>
          <ItemRow
            leading={<PhotoPicker uris={photoUris} maxCount={1} onChange={setPhotoUris} />}
            title={t('meters.photo')}
            subtitle={t('meters.photoHint')}
          />
        </Card>
      )}
      <Card>
        <DialChangeFields
          form={form}
          previousValue={previousValue}
          subtitle={isResident ? t('meters.replacedHint') : undefined}
        />
      </Card>
      {nextMeter && (
        <Caption className="text-center">
          {t('meters.nextMeter', { meter: getMeterName(t, nextMeter) })}
        </Caption>
      )}
    </ReadingLayout>
  );
}
