import type { Apartment, ChatThread, Page, PageQuery, ThreadPreview } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import type { ApartmentAccess } from '../access/apartmentAccess';
import { apartmentColumns } from '../register/apartmentColumns';
import { apartments, buildings } from '../register/tables';
import { chatMessages, chatThreads, threadHasMessages, type ChatThreadRow } from './tables';

function toChatThread({
  thread,
  apartment,
}: {
  thread: ChatThreadRow;
  apartment: Apartment;
}): ChatThread {
  return {
    id: thread.id,
    apartmentId: thread.apartmentId,
    companyId: thread.companyId,
    externalChannelId: `apartment:${thread.apartmentId}`,
    apartment,
    lastSequence: thread.lastSequence,
    readSequences: { resident: thread.residentReadSequence, staff: thread.staffReadSequence },
  };
}

export async function getOrCreateThread(
  { db, clock }: DatabaseContext,
  { id: apartmentId, companyId }: ApartmentAccess,
): Promise<ChatThread> {
  await db
    .insert(chatThreads)
    .values({ apartmentId, companyId, updatedAt: clock.now() })
    .onConflictDoNothing();
  const rows = await db
    .select({ thread: chatThreads, apartment: apartmentColumns })
    .from(chatThreads)
    .innerJoin(apartments, eq(apartments.id, chatThreads.apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId))
    .where(eq(chatThreads.apartmentId, apartmentId));
  return toChatThread(requireRow(rows));
}

const keyset = defineKeyset(
  'desc',
  chatThreads.isUnreadByStaff,
  chatThreads.updatedAt,
  chatThreads.id,
);

export function listCompanyThreads(
  db: Database,
  companyId: string,
  { cursor }: PageQuery,
): Promise<Page<ThreadPreview>> {
  const { side, text, createdAt } = chatMessages;
  const selection = db
    .select({
      thread: chatThreads,
      apartment: apartmentColumns,
      message: { side, text, createdAt },
      cursor: keyset.cursor,
    })
    .from(chatThreads)
    .innerJoin(apartments, eq(apartments.id, chatThreads.apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId))
    .innerJoin(
      chatMessages,
      and(
        eq(chatMessages.threadId, chatThreads.id),
        eq(chatMessages.sequence, chatThreads.lastSequence),
      ),
    );
  return selectPage(selection, {
    keyset,
    cursor,
    where: and(eq(chatThreads.companyId, companyId), threadHasMessages),
    toItem: (row) => ({
      ...toChatThread(row),
      lastMessage: { ...row.message, createdAt: row.message.createdAt.toISOString() },
    }),
  });
}
