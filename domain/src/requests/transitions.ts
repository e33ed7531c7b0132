export const REQUEST_STATUSES = [
  'new',
  'assigned',
  'in_progress',
  'done',
  'closed',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const ACTIVE_REQUEST_STATUSES: readonly RequestStatus[] = ['new', 'assigned', 'in_progress'];

/** An unrated `done` request closes automatically after this many days. */
export const AUTO_CLOSE_DAYS = 7;

/** The caller's relation to one request; a caller may have several. */
export type RequestActor = 'resident' | 'assignee' | 'staff';

interface Transition {
  from: readonly RequestStatus[];
  to: RequestStatus;
  actors: readonly RequestActor[];
}

export const REQUEST_TRANSITIONS = {
  assign: { from: ACTIVE_REQUEST_STATUSES, to: 'assigned', actors: ['staff'] },
  start: { from: ['assigned'], to: 'in_progress', actors: ['assignee', 'staff'] },
  complete: { from: ['in_progress'], to: 'done', actors: ['assignee', 'staff'] },
  rate: { from: ['done'], to: 'closed', actors: ['resident'] },
  close: { from: [...ACTIVE_REQUEST_STATUSES, 'done'], to: 'closed', actors: ['staff'] },
  cancel: { from: ['new'], to: 'cancelled', actors: ['resident'] },
} satisfies Record<string, Transition>;
export type RequestAction = keyof typeof REQUEST_TRANSITIONS;

export function isActionAvailable(action: RequestAction, status: RequestStatus): boolean {
  const transition: Transition = REQUEST_TRANSITIONS[action];
  return transition.from.includes(status);
}

export function isActionPermitted(action: RequestAction, actors: readonly RequestActor[]): boolean {
  return REQUEST_TRANSITIONS[action].actors.some((actor) => actors.includes(actor));
}
