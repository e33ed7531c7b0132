import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { getApartmentChannels } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { attachPhotos } from '../uploads/attachPhotos';
import { chatMessages, chatThreads } from './tables';
import { READ_SEQUENCE_KEYS, requireThreadAccess } from './threadAccess';

/** A repeated client key stores nothing and repeats the `message.new` event as its acknowledgement. */
export function sendMessage(
  { db, clock }: DatabaseContext,
  caller: Caller,
  input: MessageInput,
): Promise<void> {
  const { threadId, text, photoUrl, clientKey = randomUUID() } = input;
  return runTransaction(db, async (tx) => {
    const { apartment, side } = await requireThreadAccess(tx, caller, threadId, input.side);
    // The lock makes sequences commit in order, so `?after=` never skips a message.
    const thread = requireRow(
      await tx.select().from(chatThreads).where(eq(chatThreads.id, threadId)).for('no key update'),
    );
    let [message] = await tx
      .select()
      .from(chatMessages)
      .where(and(eq(chatMessages.threadId, threadId), eq(chatMessages.clientKey, clientKey)));

    if (!message) {
      const sequence = thread.lastSequence + 1;
      const createdAt = clock.now();
      await attachPhotos(tx, caller.id, [photoUrl], { apartmentId: apartment.id });
      message = requireRow(
        await tx
          .insert(chatMessages)
          .values({
            threadId,
            sequence,
            clientKey,
            side,
            senderId: caller.id,
            text,
            photoUrl,
            createdAt,
          })
          .returning(),
      );
      await tx
        .update(chatThreads)
        .set({ lastSequence: sequence, [READ_SEQUENCE_KEYS[side]]: sequence, updatedAt: createdAt })
        .where(eq(chatThreads.id, threadId));
    }

    await publishEvent(tx, [...getApartmentChannels(apartment), `user:${caller.id}`], {
      type: 'message.new',
      threadId,
      messageId: message.id,
      sequence: message.sequence,
      clientKey,
    });
  });
}
