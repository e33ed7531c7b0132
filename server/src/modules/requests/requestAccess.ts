import { ApiError, type RequestActor } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { findPersonalRecordAccess } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { requests, type RequestRow } from './tables';

export async function requireRequestAccess(
  db: Database,
  caller: Caller,
  requestId: string,
): Promise<{ request: RequestRow; actors: RequestActor[] }> {
  const request = requireRow(await db.select().from(requests).where(eq(requests.id, requestId)));
  const apartment = await findPersonalRecordAccess(db, caller, request);

  const actors: RequestActor[] = [];
  if (apartment?.isResident) actors.push('resident');
  if (apartment?.isStaff) actors.push('staff');
  if (request.assigneeId === caller.id && request.companyId === caller.companyId)
    actors.push('assignee');
  if (actors.length === 0) throw new ApiError('not_found');
  return { request, actors };
}
