import { normalizeSearchText, type RequestInput, type ServiceRequest } from '@podyezd/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { parseTimestamp } from '../../db/columns';
import { runTransaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { requireApartmentAccess } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { isEmailContact } from '../auth/contact';
import { apartments } from '../register/tables';
import { attachPhotos } from '../uploads/attachPhotos';
import { getRequest } from './readRequests';
import { requests } from './tables';
import { appendTimelineEvent } from './timeline';

export function createRequest(
  { db, clock }: DatabaseContext,
  caller: Caller,
  input: RequestInput,
): Promise<ServiceRequest> {
  const { apartmentId, clientKey } = input;
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    const { companyId } = await requireApartmentAccess(tx, caller, apartmentId, 'resident');
    const [request] = await tx
      .insert(requests)
      .values({
        ...input,
        companyId,
        createdBy: caller.id,
        contactPhone: input.contactPhone ?? (isEmailContact(caller.authId) ? null : caller.authId),
        preferredFrom: parseTimestamp(input.preferredFrom),
        preferredTo: parseTimestamp(input.preferredTo),
        status: 'new',
        searchText: sql`(select search_text from ${apartments} where id = ${apartmentId})`,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!request) {
      const known = requireRow(
        await tx
          .select()
          .from(requests)
          .where(and(eq(requests.createdBy, caller.id), eq(requests.clientKey, clientKey))),
      );
      return getRequest(tx, known.id);
    }

    // The request number is searchable, and is known only after the insert.
    const searchText = normalizeSearchText(
      `${request.number} ${request.searchText} ${request.description}`,
    );
    await tx.update(requests).set({ searchText }).where(eq(requests.id, request.id));
    await attachPhotos(tx, caller.id, input.photoUrls, { apartmentId, requestId: request.id });
    await appendTimelineEvent(tx, request, { actorId: caller.id, toStatus: 'new', at: now });
    return getRequest(tx, request.id);
  });
}
