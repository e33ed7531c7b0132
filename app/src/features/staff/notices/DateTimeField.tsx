import { isoDateSchema } from '@podyezd/domain';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateField, FieldError, TimeField, type TextFieldProps } from '@/shared/components/ui';
import { useHasLargeText } from '@/shared/design/layout';
import { useCompanyZone } from '@/shared/hooks/useClock';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** `value` is an ISO timestamp once both parts are valid, and the typed text until then. */
export function DateTimeField({ value, onChangeText, label, error }: TextFieldProps): ReactNode {
  const t = useTranslation();
  const hasLargeText = useHasLargeText();
  const zone = useCompanyZone();
  const { formatDatePattern, formatTime } = useFormatters();
  const [parts, setParts] = useState({
    date: value && formatDatePattern(value, 'yyyy-MM-dd'),
    time: value && formatTime(value),
  });

  function changeParts({ date = parts.date, time = parts.time }: Partial<typeof parts>): void {
    setParts({ date, time });
    const isComplete = isoDateSchema.safeParse(date).success && /^\d\d:\d\d$/.test(time);
    const timestamp = isComplete ? DateTime.fromISO(`${date}T${time}`, { zone }).toISO() : null;
    onChangeText(timestamp ?? `${date}${time}`);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <DateField
          className={hasLargeText ? 'w-full' : 'min-w-[168px] flex-[3]'}
          label={label}
          value={parts.date}
          onChangeText={(date) => changeParts({ date })}
        />
        <TimeField
          className="min-w-[76px] flex-[2]"
          label={t('common.time')}
          aria-label={`${label}: ${t('common.time')}`}
          value={parts.time}
          onChangeText={(time) => changeParts({ time })}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
