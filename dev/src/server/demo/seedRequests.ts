import { randomUUID } from 'node:crypto';
import type { RequestInput, RequestTransition } from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import type { Caller } from '@podyezd/server/modules/access/caller';
import { createRequest } from '@podyezd/server/modules/requests/createRequest';
import { transitionRequest } from '@podyezd/server/modules/requests/transitionRequest';
import type { DemoCompany, DemoHousehold } from './seedCompany';
import { backdateBy, getLocalNow, uploadDemoPhoto } from './seedContext';

interface RequestPlan extends Pick<RequestInput, 'category' | 'description'> {
  household: DemoHousehold;
  hoursAgo: number;
  photoUrls?: string[];
  steps?: [Caller, RequestTransition][];
}

const MINUTES_PER_STEP = 47;

async function seedRequest(
  context: StorageContext,
  { household, hoursAgo, photoUrls = [], steps = [], ...content }: RequestPlan,
): Promise<void> {
  const creation = backdateBy(context, { hours: hoursAgo });
  const visitStart = getLocalNow(creation).plus({ days: 1 }).set({ hour: 9 }).startOf('hour');
  const isWork = content.category !== 'complaint';
  const request = await createRequest(creation, household.resident, {
    ...content,
    photoUrls,
    type: isWork ? 'work' : 'complaint',
    apartmentId: household.apartmentId,
    clientKey: randomUUID(),
    contactPhone: `+7 900 555-01-${household.accountNumber.slice(-2)}`,
    preferredFrom: isWork ? visitStart.toISO() : null,
    preferredTo: isWork ? visitStart.plus({ hours: 3 }).toISO() : null,
  });
  for (const [index, [actor, transition]] of steps.entries()) {
    await transitionRequest(
      backdateBy(creation, { minutes: -MINUTES_PER_STEP * (index + 1) }),
      actor,
      request.id,
      transition,
    );
  }
}

export async function seedRequests(
  context: StorageContext,
  { staff, plumber, electrician, households }: DemoCompany,
): Promise<void> {
  const { main, nextDoor, neighbour } = households;
  const plans: RequestPlan[] = [
    {
      household: main,
      hoursAgo: 24 * 36,
      category: 'carpentry',
      description: 'The entrance door slams. The closer seems to be broken.',
      steps: [
        [staff, { action: 'assign', assigneeId: plumber.id }],
        [plumber, { action: 'start' }],
        [plumber, { action: 'complete', text: 'Adjusted the door closer.' }],
        [main.resident, { action: 'rate', rating: 5, text: 'Quiet at last, thank you.' }],
      ],
    },
    {
      household: main,
      hoursAgo: 49,
      category: 'plumbing',
      description:
        'The trap under the sink is leaking. We put a bucket under it, and it fills halfway overnight.',
      photoUrls: [
        await uploadDemoPhoto(context, main.resident.id, 'leak'),
        await uploadDemoPhoto(context, main.resident.id, 'pool'),
      ],
      steps: [
        [
          staff,
          {
            action: 'assign',
            assigneeId: plumber.id,
            text: 'Take 40 mm gaskets and a spare trap.',
          },
        ],
        [plumber, { action: 'start' }],
        [
          plumber,
          {
            action: 'complete',
            text: 'Replaced the gasket and the nut. No more leaks.',
            photoUrl: await uploadDemoPhoto(context, plumber.id, 'fixed'),
          },
        ],
      ],
    },
    {
      household: neighbour,
      hoursAgo: 26,
      category: 'complaint',
      description: 'The pump in the basement hums all night.',
    },
    {
      household: main,
      hoursAgo: 20,
      category: 'electrical',
      description: 'The light is out on the 5th floor. The landing is completely dark.',
      steps: [[staff, { action: 'assign', assigneeId: electrician.id }]],
    },
    {
      household: nextDoor,
      hoursAgo: 16,
      category: 'plumbing',
      description: 'The bathroom towel rail is cold. The radiators are fine.',
      steps: [
        [
          staff,
          { action: 'assign', assigneeId: plumber.id, text: 'Probably an air lock in the riser.' },
        ],
      ],
    },
  ];
  for (const plan of plans) await seedRequest(context, plan);
}
