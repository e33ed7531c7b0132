import type { IsoDate } from '@podyezd/domain';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, DatePickerSheet, FieldLabel } from '@/shared/components/ui';
import { useCompanyZone, useToday } from '@/shared/hooks/useClock';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { capitalizeText } from '@/shared/utils/text';
import { getServerTime } from '@/store/clockStore';

const SLOT_START_HOURS = [9, 12, 15, 18];
const SLOT_LENGTH_HOURS = 3;

export interface VisitTime {
  preferredFrom: string;
  preferredTo: string;
}

/** Offers only the time slots that have not ended yet. */
export function VisitTimePicker({
  value,
  onChange,
}: {
  value: VisitTime | null;
  onChange(value: VisitTime | null): void;
}): ReactNode {
  const t = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const zone = useCompanyZone();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function listSlots(date: IsoDate): VisitTime[] {
    const getTime = (hour: number): string =>
      DateTime.fromISO(date, { zone }).set({ hour }).toISO() ?? '';
    const slots = SLOT_START_HOURS.map((hour) => ({
      preferredFrom: getTime(hour),
      preferredTo: getTime(hour + SLOT_LENGTH_HOURS),
    }));
    return slots.filter((slot) => new Date(slot.preferredTo) > getServerTime());
  }

  function selectDay(option: string): void {
    if (option === 'other') setIsCalendarOpen(true);
    else onChange(option === 'any' ? null : (listSlots(option)[0] ?? null));
  }

  const selectedDate = value?.preferredFrom.slice(0, today.length);
  const tomorrow = DateTime.fromISO(today).plus({ days: 1 }).toISODate() ?? today;
  const dates = [...new Set([today, tomorrow, selectedDate ?? today])].filter(
    (date) => listSlots(date).length > 0,
  );
  const slots = selectedDate ? listSlots(selectedDate) : [];
  const formatSlot = (slot: VisitTime): string =>
    `${formatTime(slot.preferredFrom)}–${formatTime(slot.preferredTo)}`;
  const optionLabels: Record<string, string> = {
    any: t('requests.anyTime'),
    other: t('requests.otherDate'),
  };

  return (
    <View className="gap-2">
      <FieldLabel label={t('requests.preferredTime')} />
      <ChipGroup
        label={t('common.date')}
        options={['any', ...dates, 'other']}
        value={selectedDate ?? 'any'}
        getLabel={(option) => optionLabels[option] ?? capitalizeText(formatDay(option))}
        onChange={selectDay}
      />
      {value && (
        <ChipGroup
          label={t('requests.preferredTime')}
          options={slots.map(formatSlot)}
          value={formatSlot(value)}
          getLabel={String}
          onChange={(label) => onChange(slots.find((slot) => formatSlot(slot) === label) ?? null)}
        />
      )}
      {isCalendarOpen && (
        <DatePickerSheet
          title={t('requests.preferredTime')}
          date={selectedDate ?? today}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}
