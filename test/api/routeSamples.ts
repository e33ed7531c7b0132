/**
 * A valid request for every route, with its access policy (see access.test.ts).
 * Entries are `[policy, path id, body, query]`.
 */
export function listRouteSamples(records) {
  const {
    apartment,
    buildingId,
    period,
    meter,
    reading,
    payment,
    request,
    notice,
    thread,
    invitation,
    fileImport,
    resident,
    assignee,
  } = records;
  const apartmentId = apartment.id;
  const contact = { contact: 'sample@example.org' };
  const reason = { reason: 'Sample' };
  const readingInput = {
    value: '130',
    clientKey: 'key',
    dialChange: { kind: 'replacement', serial: 'S', startValue: '0', verifiedUntil: '2030-01-01' },
  };
  const apartmentInput = { ...apartment, accountNumber: '777' };
  const noticeInput = { ...notice, startsAt: '2027-01-21T06:00:00Z' };

  const samples = {
    'GET /health': ['public'],
    'GET /auth/options': ['public'],
    'POST /auth/start': ['public', null, contact],
    'POST /auth/verify': ['public', null, { ...contact, code: 'xxxxxx' }],
    'GET /pay/{token}': ['secretUrl', 'guess'],
    'GET /payment-return': ['public', null, undefined, { language: 'en' }],
    'POST /payment-callbacks': ['public', null, { orderId: payment.id.replaceAll('-', '') }],

    'GET /me': ['self'],
    'PATCH /me': ['self', null, { name: 'Sample' }],
    'POST /me/push-tokens': ['self', null, { token: 'sample' }],
    'POST /support-messages': [
      'self',
      null,
      { topic: 'question', message: 'Sample message', apartmentId },
    ],
    'GET /invitations': ['self'],
    'GET /apartments': ['self'],
    'GET /payments': ['self'],
    'POST /supplier-codes/check': ['self', null, { payload: records.supplierPayload }],
    'POST /uploads': ['self', null, records.photoForm],
    'POST /links': ['self', null, { buildingId, number: '1', accountNumber: '1' }],
    'GET /links': ['addresses'],
    'GET /buildings': ['addresses', null, undefined, { query: '14' }],

    'DELETE /links/{id}': ['record', resident.linkId],
    'POST /invitations/{id}/accept': ['record', invitation.id],
    'DELETE /invitations/{id}': ['record', invitation.id],
    'GET /apartments/{id}/home': ['record', apartmentId],
    'GET /apartments/{id}/periods': ['record', apartmentId],
    'GET /apartments/{id}/payments': ['record', apartmentId],
    'GET /apartments/{id}/meters': ['record', apartmentId],
    'GET /apartments/{id}/requests': ['record', apartmentId],
    'GET /apartments/{id}/notices': ['record', apartmentId],
    'GET /apartments/{id}/thread': ['record', apartmentId],
    'GET /periods/{id}': ['record', period.id],
    'POST /payments': [
      'record',
      null,
      { periodId: period.id, amount: 100, idempotencyKey: 'key', shownOutstanding: 1 },
    ],
    'GET /payments/{id}': ['record', payment.id],
    'GET /payments/{id}/receipt': ['record', payment.id],
    'POST /payments/{id}/cancel': ['record', payment.id],
    'GET /meters/{id}/readings': ['record', meter.id],
    'POST /meters/{id}/readings': ['record', meter.id, readingInput],
    'POST /readings/{id}/withdraw': ['record', reading.id],
    'POST /requests': [
      'record',
      null,
      { ...request, clientKey: 'key', photoUrls: [], preferredFrom: '2027-01-21T06:00:00Z' },
    ],
    'GET /requests/{id}': ['record', request.id],
    'GET /requests/{id}/events': ['record', request.id],
    'POST /requests/{id}/comments': ['record', request.id, { text: 'Sample' }],
    'POST /requests/{id}/transitions': [
      'record',
      request.id,
      { action: 'cancel', text: 'Sample', version: 2 },
    ],
    'GET /threads/{id}/messages': ['record', thread.id, undefined, { after: '0' }],
    'POST /threads/{id}/read': ['record', thread.id, { sequence: 1 }],
    'GET /notices/{id}': ['record', notice.id],
    'GET /uploads/{id}': ['record', records.photoUrl.split('/').at(-1)],

    'GET /company': ['team'],
    'GET /assigned-requests': ['team'],

    'GET /company/inbox': ['staff'],
    'GET /company/links': ['staff'],
    'GET /company/buildings': ['staff', null, undefined, { query: '14' }],
    'POST /company/buildings': ['staff', null, { addressText: 'Sample St 9' }],
    'GET /company/apartments': ['staff', null, undefined, { query: '57' }],
    'GET /company/payments': ['staff', null, undefined, { filter: 'all' }],
    'GET /company/readings': ['staff'],
    'GET /company/reading-progress': ['staff'],
    'GET /company/requests': ['staff', null, undefined, { query: '57' }],
    'GET /company/assignees': ['staff'],
    'GET /company/threads': ['staff'],
    'GET /company/notices': ['staff'],
    'GET /company/imports': ['staff', null, undefined, { kind: 'apartments' }],
    'POST /company/imports': [
      'staff',
      null,
      Buffer.from('account;service;amount\n1;Gas;1'),
      { kind: 'charges', month: '2027-01', fileName: 'a.csv' },
    ],
    'GET /company/import-templates/{kind}': ['staff', 'charges'],
    'GET /company/exports': [
      'staff',
      null,
      undefined,
      { kind: 'balances', month: '2026-12', format: 'csv' },
    ],
    'PUT /company': ['admin', null, records.company],
    'GET /company/team': ['admin'],
    'GET /company/invitations': ['admin'],
    'POST /company/invitations': ['admin', null, { ...contact, teamRole: 'staff' }],

    'PUT /company/links/{id}': ['staffRecord', resident.linkId, { status: 'revoked' }],
    'PUT /company/buildings/{id}': ['staffRecord', buildingId, { addressText: 'Renamed St 1' }],
    'GET /company/buildings/{id}/unreported-meters': ['staffRecord', buildingId],
    'POST /company/apartments': ['staffRecord', null, apartmentInput],
    'GET /company/apartments/{id}': ['staffRecord', apartmentId],
    'PUT /company/apartments/{id}': ['staffRecord', apartmentId, apartmentInput],
    'GET /company/apartments/{id}/links': ['staffRecord', apartmentId],
    'POST /company/apartments/{id}/meters': [
      'staffRecord',
      apartmentId,
      { type: 'gas', serial: 'G', verifiedUntil: '2030-01-01', initialValue: '1' },
    ],
    'PUT /company/apartments/{id}/periods/{month}': [
      'staffRecord',
      apartmentId,
      { lines: period.lines, penalties: 0 },
    ],
    'DELETE /company/periods/{id}': ['staffRecord', period.id],
    'PUT /company/meters/{id}': [
      'staffRecord',
      meter.id,
      { serial: 'G', verifiedUntil: null, isRetired: false },
    ],
    'POST /company/meters/{id}/readings': ['staffRecord', meter.id, readingInput],
    'GET /company/readings/{id}': ['staffRecord', reading.id],
    'POST /company/readings/{id}/accept': ['staffRecord', reading.id, { ...reason, value: '126' }],
    'POST /company/readings/{id}/reject': ['staffRecord', reading.id, reason],
    'POST /company/payments': [
      'staffRecord',
      null,
      { apartmentId, amount: 100, bankReference: 'R', paidOn: '2027-01-05' },
    ],
    'GET /company/payments/{id}': ['staffRecord', payment.id],
    'GET /company/payments/{id}/events': ['staffRecord', payment.id],
    'POST /company/payments/{id}/assign': ['staffRecord', payment.id, { apartmentId }],
    'POST /company/notices': ['staffRecord', null, noticeInput],
    'POST /company/notice-reach': ['staffRecord', null, { buildingIds: [buildingId] }],
    'PUT /company/notices/{id}': ['staffRecord', notice.id, { ...noticeInput, buildingIds: null }],
    'DELETE /company/notices/{id}': ['staffRecord', notice.id],
    'GET /company/imports/{id}': ['staffRecord', fileImport.id],
    'GET /company/imports/{id}/problems': ['staffRecord', fileImport.id],
    'POST /company/imports/{id}/check': ['staffRecord', fileImport.id, { encoding: 'utf-8' }],
    'POST /company/imports/{id}/publish': ['staffRecord', fileImport.id, { confirmations: [] }],
    'POST /company/imports/{id}/withdraw': ['staffRecord', fileImport.id],
    'POST /company/payments/{id}/void': ['adminRecord', payment.id, reason],
    'POST /company/payments/{id}/settle': ['adminRecord', payment.id],
    'PUT /company/team/{id}': ['adminRecord', assignee.id, { teamRole: 'staff' }],
    'DELETE /company/team/{id}': ['adminRecord', assignee.id],

    'POST /auth/sign-out': ['endsSession'],
    'DELETE /me': ['endsSession'],
  };

  return Object.entries(samples).map(([route, [policy, id, body, query]]) => ({
    route,
    policy,
    id,
    body,
    query,
  }));
}

export function sendSample(client, { route, id, body, query }) {
  const [method, template] = route.split(' ');
  const path = template.replace('{month}', '2027-01').replace(/\{\w+\}/, id);
  return client.send(method, `${path}?${new URLSearchParams(query)}`, body);
}
