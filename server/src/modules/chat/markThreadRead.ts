import type { ReadMark } from '@podyezd/domain';
import { and, eq, gte, lt } from 'drizzle-orm';
import { runTransaction, type PoolDatabase } from '../../db/database';
import { getApartmentChannels } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { chatThreads } from './tables';
import { READ_SEQUENCE_KEYS, requireThreadAccess } from './threadAccess';

export function markThreadRead(
  db: PoolDatabase,
  caller: Caller,
  threadId: string,
  mark: ReadMark,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const { apartment, side } = await requireThreadAccess(tx, caller, threadId, mark.side);
    const key = READ_SEQUENCE_KEYS[side];
    const { rowCount } = await tx
      .update(chatThreads)
      .set({ [key]: mark.sequence })
      .where(
        and(
          eq(chatThreads.id, threadId),
          lt(chatThreads[key], mark.sequence),
          gte(chatThreads.lastSequence, mark.sequence),
        ),
      );
    if (rowCount)
      await publishEvent(tx, getApartmentChannels(apartment), { type: 'message.read', threadId });
  });
}
