import { normalizeSearchText } from '@podyezd/domain';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { union, type PgColumn } from 'drizzle-orm/pg-core';
import { equalsAny } from '../../db/columns';
import type { Transaction } from '../../db/database';
import type { Caller } from '../access/caller';
import { isEmailContact } from '../auth/contact';
import { chatMessages, chatThreads } from '../chat/tables';
import { apartmentLinks } from '../linking/tables';
import { meters, readings } from '../meters/tables';
import { notices } from '../notices/tables';
import { payments } from '../payments/tables';
import { requestEvents, requests } from '../requests/tables';

const REDACTION_MARK = '…';

/** Spelled out because PostgreSQL's word boundaries depend on the database locale. */
const WORD_CHARACTER = '[A-Za-zА-Яа-яЁё0-9]';

/** Case-insensitive without relying on the locale: "Ab" becomes "[aA][bB]". */
function buildTextPattern(text: string): string {
  return text
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\p{L}/gu, (letter) => `[${letter.toLowerCase()}${letter.toUpperCase()}]`);
}

/** Matches the number with any separators, and with +7, 8 or no country prefix. */
function buildPhonePattern(phone: string): string {
  const separator = '[ ()-]*';
  return `((\\+?7|8)${separator})?${[...phone.replace(/^\+7?/, '')].join(separator)}`;
}

function buildIdentityPattern({ name, authId }: Caller): string {
  const texts = [authId, name].flatMap((text) => [text, normalizeSearchText(text)]);
  const patterns = texts.filter((text) => text.length > 1).map(buildTextPattern);
  if (!isEmailContact(authId)) patterns.push(buildPhonePattern(authId));
  return `(?<!${WORD_CHARACTER})(${patterns.join('|')})(?!${WORD_CHARACTER})`;
}

async function listInvolvedApartmentIds(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await union(
    tx
      .select({ id: apartmentLinks.apartmentId })
      .from(apartmentLinks)
      .where(
        and(
          eq(apartmentLinks.userId, userId),
          inArray(apartmentLinks.status, ['approved', 'revoked']),
        ),
      ),
    tx
      .select({ id: chatThreads.apartmentId })
      .from(chatMessages)
      .innerJoin(chatThreads, eq(chatThreads.id, chatMessages.threadId))
      .where(eq(chatMessages.senderId, userId)),
    tx
      .select({ id: requests.apartmentId })
      .from(requestEvents)
      .innerJoin(requests, eq(requests.id, requestEvents.requestId))
      .where(or(eq(requestEvents.actorId, userId), eq(requests.assigneeId, userId))),
  );
  return rows.map((row) => row.id);
}

/** Removes the caller's name and contact from free text in the apartments that they took part in. */
export async function redactPersonalText(tx: Transaction, caller: Caller): Promise<void> {
  const apartmentIds = await listInvolvedApartmentIds(tx, caller.id);
  const threadIds = tx
    .select({ id: chatThreads.id })
    .from(chatThreads)
    .where(equalsAny(chatThreads.apartmentId, apartmentIds));
  const meterIds = tx
    .select({ id: meters.id })
    .from(meters)
    .where(equalsAny(meters.apartmentId, apartmentIds));
  const requestScope = equalsAny(requests.apartmentId, apartmentIds);
  const requestIds = tx.select({ id: requests.id }).from(requests).where(requestScope);
  const noticeScope =
    caller.role === 'staff' ? sql`${notices.companyId} = ${caller.companyId}` : sql`false`;

  const targets: [PgColumn, SQL][] = [
    [chatMessages.text, inArray(chatMessages.threadId, threadIds)],
    [requests.description, requestScope],
    [requests.ratingComment, requestScope],
    [requests.searchText, requestScope],
    [requestEvents.text, inArray(requestEvents.requestId, requestIds)],
    [readings.reviewReason, inArray(readings.meterId, meterIds)],
    [payments.voidReason, equalsAny(payments.apartmentId, apartmentIds)],
    [notices.body, noticeScope],
  ];
  const pattern = buildIdentityPattern(caller);
  for (const [column, scope] of targets) {
    await tx.execute(sql`
      update ${column.table}
      set ${sql.identifier(toSnakeCase(column.name))} = regexp_replace(${column}, ${pattern}, ${REDACTION_MARK}, 'g')
      where ${scope} and ${column} ~ ${pattern}`);
  }
}
