import {
  addMonths,
  getReadingWindow,
  type Company,
  type Home,
  type IsoDate,
  type NotificationSettings,
} from '@podyezd/domain';
import { DateTime, FixedOffsetZone } from 'luxon';

const REMINDER_HOUR = 10;

/** Windows are planned this far ahead, so reminders continue while the app stays closed. */
const PLANNED_WINDOW_COUNT = 3;
const BILL_REMINDER_LEAD_DAYS = 2;

interface PlannedReminder {
  kind: 'windowOpens' | 'windowCloses' | 'billDue';
  date: Date;
}

export function planReminders(
  company: Company,
  { readings, bill, amountDue }: Home,
  settings: NotificationSettings,
  now: Date,
): PlannedReminder[] {
  const zone = FixedOffsetZone.instance(company.utcOffsetMinutes);
  const getReminderTime = (date: IsoDate, leadDays = 0): Date =>
    DateTime.fromISO(date, { zone })
      .minus({ days: leadDays })
      .set({ hour: REMINDER_HOUR })
      .toJSDate();
  const reminders: PlannedReminder[] = [];

  if (settings.readings && readings.meterCount > 0) {
    const firstOffset = readings.reportedCount < readings.meterCount ? 0 : 1;
    for (let offset = firstOffset; offset < PLANNED_WINDOW_COUNT; offset++) {
      const { startDate, endDate } = getReadingWindow(company, addMonths(readings.month, offset));
      if (startDate !== endDate)
        reminders.push({ kind: 'windowOpens', date: getReminderTime(startDate) });
      reminders.push({ kind: 'windowCloses', date: getReminderTime(endDate) });
    }
  }
  if (settings.bills && bill && amountDue > 0)
    reminders.push({
      kind: 'billDue',
      date: getReminderTime(bill.dueDate, BILL_REMINDER_LEAD_DAYS),
    });
  return reminders.filter(({ date }) => date > now);
}
