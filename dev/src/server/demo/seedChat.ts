import type { StorageContext } from '@podyezd/server/context';
import { requireApartmentAccess } from '@podyezd/server/modules/access/apartmentAccess';
import { sendMessage } from '@podyezd/server/modules/chat/sendMessage';
import { getOrCreateThread } from '@podyezd/server/modules/chat/threads';
import type { DemoCompany } from './seedCompany';
import { backdateBy, uploadDemoPhoto } from './seedContext';

export async function seedChat(
  context: StorageContext,
  { staff, households: { main, upstairs } }: DemoCompany,
): Promise<void> {
  const photoUrl = await uploadDemoPhoto(context, main.resident.id, 'leak');
  const messages = [
    {
      household: main,
      sender: main.resident,
      minutesAgo: 2936,
      photoUrl,
      text: 'Good morning! It drips right here. Should we shut the water off?',
    },
    {
      household: main,
      sender: staff,
      minutesAgo: 2918,
      text: 'No need, just avoid using the sink. The plumber is on his way.',
    },
    {
      household: main,
      sender: main.resident,
      minutesAgo: 68,
      text: 'It has stayed dry since the repair, thank you!',
    },
    { household: main, sender: staff, minutesAgo: 62, text: 'Glad to help. Have a good day!' },
    {
      household: upstairs,
      sender: upstairs.resident,
      minutesAgo: 25,
      text: 'Hello! Where can I get a second key for the entrance?',
    },
  ];
  for (const { household, sender, minutesAgo, ...content } of messages) {
    const thread = await getOrCreateThread(
      context,
      await requireApartmentAccess(context.db, sender, household.apartmentId),
    );
    await sendMessage(backdateBy(context, { minutes: minutesAgo }), sender, {
      ...content,
      type: 'message',
      threadId: thread.id,
    });
  }
}
