import type { ChatMessage, MessageQuery, Page } from '@podyezd/domain';
import { and, eq, getTableColumns, gt, gte } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { defineKeyset, selectPage } from '../../db/pagination';
import type { Caller } from '../access/caller';
import { users } from '../accounts/tables';
import { chatMessages } from './tables';
import { requireThreadAccess } from './threadAccess';

export async function listMessages(
  db: Database,
  caller: Caller,
  threadId: string,
  { after, cursor }: MessageQuery,
): Promise<Page<ChatMessage>> {
  const { apartment } = await requireThreadAccess(db, caller, threadId);
  const keyset = defineKeyset(after === undefined ? 'desc' : 'asc', chatMessages.sequence);
  const selection = db
    .select({ ...getTableColumns(chatMessages), senderName: users.name, cursor: keyset.cursor })
    .from(chatMessages)
    .leftJoin(users, eq(users.id, chatMessages.senderId));
  return selectPage(selection, {
    keyset,
    cursor,
    where: and(
      eq(chatMessages.threadId, threadId),
      gt(chatMessages.sequence, after ?? 0),
      gte(chatMessages.createdAt, apartment.visibleFrom),
    ),
    toItem: (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  });
}
