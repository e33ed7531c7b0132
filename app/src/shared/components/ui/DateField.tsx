import { getMonthOfDate, isoDateSchema, type IsoDate } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/shared/hooks/useClock';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { IconButton } from './Button';
import { Calendar, MonthStepper } from './Calendar';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;
const TYPED_DATE_PATTERN = /^(\d\d)\.(\d\d)\.(\d{4})$/;

/** Inserts `separator` between digit groups, because numeric keypads may have no key for it. */
function applyMask(text: string, groups: RegExp, separator: string): string {
  const digits = text.replace(/\b\d(?=\D)/g, '0$&').replace(/\D/g, '');
  return groups.exec(digits)?.slice(1).filter(Boolean).join(separator) ?? '';
}

interface DatePickerSheetProps {
  title: string;
  date: IsoDate;
  onSelect(date: IsoDate): void;
  onClose(): void;
}

export function DatePickerSheet({
  title,
  date,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const [month, setMonth] = useState(getMonthOfDate(date));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthStepper month={month} onChange={setMonth} />
      <Calendar
        month={month}
        range={{ startDate: date, endDate: date }}
        onSelect={(selected) => {
          onSelect(selected);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** `value` is an ISO date once the typed text is complete, and the typed text until then. */
export function DateField({ value, onChangeText, ...props }: TextFieldProps): ReactNode {
  const t = useTranslation();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const toTypedDate = (text: string): string => text.replace(ISO_DATE_PATTERN, '$3.$2.$1');
  return (
    <>
      <TextField
        {...props}
        inputMode="numeric"
        placeholder={t('common.datePlaceholder')}
        value={toTypedDate(value)}
        onChangeText={(text) =>
          onChangeText(
            applyMask(toTypedDate(text), /(\d{0,2})(\d{0,2})(\d{0,4})/, '.').replace(
              TYPED_DATE_PATTERN,
              '$3-$2-$1',
            ),
          )
        }
        accessory={
          <IconButton
            icon="calendar-outline"
            label={t('common.openCalendar')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={props.label}
          date={isoDateSchema.safeParse(value).data ?? today}
          onSelect={onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function TimeField({ onChangeText, ...props }: TextFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      placeholder="09:00"
      onChangeText={(text) => onChangeText(applyMask(text, /(\d{0,2})(\d{0,2})/, ':'))}
    />
  );
}
