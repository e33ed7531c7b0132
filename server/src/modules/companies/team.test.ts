import { createRequest, transitionRequest } from '@test/support/actions';
import {
  BANK_DETAILS,
  createCompany,
  createHousehold,
  createTradesperson,
  createUser,
} from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

async function inviteUser(user) {
  const { admin, companyId } = await createCompany(server);
  await admin.post('/company/invitations', {
    contact: user.authId.toUpperCase(),
    teamRole: 'tradesperson',
  });
  return { companyId, invitation: (await user.listAll('/invitations'))[0] };
}

test('an invitation grants its role only after it is accepted', async () => {
  const user = await createUser(server);
  const { invitation, companyId } = await inviteUser(user);
  expect((await user.get('/me')).role).toBe('resident');
  await user.post(`/invitations/${invitation.id}/accept`);
  expect(await user.get('/me')).toMatchObject({ role: 'tradesperson', companyId });
});

test('a member of another team cannot accept an invitation', async () => {
  const { admin } = await createCompany(server);
  const { invitation } = await inviteUser(admin);
  await expect(admin.post(`/invitations/${invitation.id}/accept`)).rejects.toMatchObject({
    code: 'already_team_member',
  });
});

test('the last administrator cannot delete their account', async () => {
  const { admin } = await createCompany(server);
  await expect(admin.delete('/me')).rejects.toMatchObject({
    status: 409,
    code: 'last_administrator',
  });
});

test('two administrators cannot both leave concurrently', async () => {
  const { admin, companyId } = await createCompany(server);
  const admins = [admin, await createUser(server, { companyId, role: 'staff', isAdmin: true })];
  const responses = await Promise.all(
    admins.map((user) => user.send('DELETE', `/company/team/${user.id}`)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('removing a tradesperson returns their unfinished request to staff', async () => {
  const household = await createHousehold(server);
  const plumber = await createTradesperson(server, household);
  const request = await transitionRequest(
    household.admin,
    await createRequest(household),
    'assign',
    { assigneeId: plumber.id },
  );
  await household.admin.delete(`/company/team/${plumber.id}`);
  expect(await household.admin.get(`/requests/${request.id}`)).toMatchObject({
    status: 'new',
    assigneeId: null,
  });
});

test.each([
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }],
  ['overlapping windows', { windowStartDay: 31, windowEndDay: 30 }],
  ['a wrong check digit', { bankDetails: { ...BANK_DETAILS, account: '40703810565880068252' } }],
])('settings with %s are refused', async (_description, changes) => {
  const { admin } = await createCompany(server);
  await expect(
    admin.put('/company', { ...(await admin.get('/company')), ...changes }),
  ).rejects.toMatchObject({ status: 422 });
});
