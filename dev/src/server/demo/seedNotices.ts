import type { NoticeInput } from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import { publishNotice } from '@podyezd/server/modules/notices/publishNotice';
import type { DemoCompany } from './seedCompany';
import { backdateBy, getLocalNow } from './seedContext';

export async function seedNotices(
  context: StorageContext,
  { staff, buildingIds: [firstBuildingId] }: DemoCompany,
): Promise<void> {
  const getFutureTime = (days: number, hour: number): string | null =>
    getLocalNow(context).plus({ days }).set({ hour }).startOf('hour').toISO();
  const notices: NoticeInput[] = [
    {
      kind: 'news',
      buildingIds: null,
      title: "Owners' meeting",
      startsAt: getFutureTime(8, 12),
      endsAt: null,
      body: 'We will meet in the courtyard to discuss the new playground and the repair plan for next year. Please bring your passport.',
    },
    {
      kind: 'planned_work',
      buildingIds: [firstBuildingId],
      title: 'Lift repair in entrance 2',
      startsAt: getFutureTime(6, 10),
      endsAt: getFutureTime(6, 14),
      body: 'The lift will be stopped while its cables are replaced. Write to us in the chat if you need help carrying something upstairs.',
    },
    {
      kind: 'water_outage',
      buildingIds: [firstBuildingId],
      title: 'Hot water shut-off',
      startsAt: getFutureTime(5, 9),
      endsAt: getFutureTime(5, 17),
      body: 'We are replacing valves in the heating unit, so there will be no hot water in any entrance. Cold water and heating stay on.\n\nThe water may be cloudy afterwards: let it run for two or three minutes.',
    },
  ];
  for (const [index, notice] of notices.entries()) {
    await publishNotice(
      backdateBy(context, { days: notices.length - index - 1, hours: 2 }),
      staff,
      notice,
    );
  }
}
