import { ApiError, normalizeSearchText, type ApartmentLink, type LinkInput } from '@podyezd/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { publishEvent } from '../../realtime/publish';
import { enforceRateLimit } from '../access/rateLimit';
import { apartments } from '../register/tables';
import { getLink } from './listLinks';
import { apartmentLinks, linkIsApproved } from './tables';

function normalizeApartmentNumber(number: string): string {
  return normalizeSearchText(number).replace(/^(кв|квартира|apt|apartment|flat) /, '');
}

export async function requestLink(
  context: ServerContext,
  userId: string,
  input: LinkInput,
): Promise<ApartmentLink> {
  await enforceRateLimit(context, 'linksPerUser', userId);
  return runTransaction(context.db, async (tx) => {
    const [apartment] = await tx
      .select()
      .from(apartments)
      .where(
        and(
          eq(apartments.buildingId, input.buildingId),
          eq(apartments.accountNumber, input.accountNumber),
        ),
      );
    // One error for both fields, so that the response does not confirm a guessed account number.
    if (
      !apartment ||
      normalizeApartmentNumber(apartment.number) !== normalizeApartmentNumber(input.number)
    ) {
      throw new ApiError('apartment_details_mismatch');
    }

    const { id: apartmentId, companyId } = apartment;
    const link = requireRow(
      await tx
        .insert(apartmentLinks)
        .values({
          userId,
          apartmentId,
          companyId,
          status: 'pending',
          createdAt: context.clock.now(),
        })
        .onConflictDoUpdate({
          target: [apartmentLinks.userId, apartmentLinks.apartmentId],
          set: { status: sql`case when ${linkIsApproved} then 'approved' else 'pending' end` },
        })
        .returning(),
    );
    await publishEvent(tx, [`staff:${companyId}`], { type: 'links.updated' });
    return getLink(tx, link.id);
  });
}
