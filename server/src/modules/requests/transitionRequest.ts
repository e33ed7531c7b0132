import {
  ApiError,
  isActionAvailable,
  isActionPermitted,
  REQUEST_TRANSITIONS,
  type RequestTransition,
  type ServiceRequest,
} from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { publishEvent } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { users } from '../accounts/tables';
import { attachPhotos } from '../uploads/attachPhotos';
import { getRequest } from './readRequests';
import { requireRequestAccess } from './requestAccess';
import { requests, type RequestRow } from './tables';
import { appendTimelineEvent } from './timeline';

/** The share lock makes a concurrent removal from the team wait, and then see this assignment. */
async function lockAssignee(tx: Transaction, companyId: string, assigneeId: string): Promise<void> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, assigneeId), eq(users.companyId, companyId)))
    .for('share');
  if (rows.length === 0) throw new ApiError('assignee_unavailable');
}

function getTransitionValues(transition: RequestTransition): Partial<RequestRow> {
  if (transition.action === 'assign') return { assigneeId: transition.assigneeId };
  if (transition.action === 'rate')
    return { rating: transition.rating, ratingComment: transition.text };
  return {};
}

export function transitionRequest(
  { db, clock }: DatabaseContext,
  caller: Caller,
  requestId: string,
  transition: RequestTransition,
): Promise<ServiceRequest> {
  const { action, text } = transition;
  const toStatus = REQUEST_TRANSITIONS[action].to;
  const photoUrl = action === 'complete' ? transition.photoUrl : undefined;
  const now = clock.now();

  return runTransaction(db, async (tx) => {
    const { request, actors } = await requireRequestAccess(tx, caller, requestId);
    const { version, status } = request;
    if (!isActionPermitted(action, actors)) throw new ApiError('forbidden');
    const isStale = transition.version !== undefined && transition.version !== version;
    if (isStale || !isActionAvailable(action, status)) throw new ApiError('request_changed');
    if (action === 'assign') await lockAssignee(tx, request.companyId, transition.assigneeId);

    const [updated] = await tx
      .update(requests)
      .set({
        ...getTransitionValues(transition),
        status: toStatus,
        version: version + 1,
        updatedAt: now,
      })
      .where(and(eq(requests.id, requestId), eq(requests.version, version)))
      .returning();
    if (!updated) throw new ApiError('request_changed');

    await attachPhotos(tx, caller.id, [photoUrl], { apartmentId: request.apartmentId, requestId });
    await appendTimelineEvent(tx, updated, {
      actorId: caller.id,
      toStatus,
      text,
      photoUrl,
      at: now,
    });
    if (request.assigneeId && request.assigneeId !== updated.assigneeId) {
      await publishEvent(tx, [`user:${request.assigneeId}`], {
        type: 'request.updated',
        requestId,
      });
    }
    return getRequest(tx, requestId);
  });
}
