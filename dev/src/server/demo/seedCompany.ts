import type { TeamRole } from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import { runTransaction } from '@podyezd/server/db/database';
import { requireRow } from '@podyezd/server/db/errors';
import type { Caller, TeamCaller } from '@podyezd/server/modules/access/caller';
import { findOrCreateUser, getUser } from '@podyezd/server/modules/accounts/profile';
import { companies, type CompanyRow } from '@podyezd/server/modules/companies/tables';
import { joinTeam } from '@podyezd/server/modules/companies/team';
import { apartmentLinks } from '@podyezd/server/modules/linking/tables';
import { createBuilding } from '@podyezd/server/modules/register/buildings';
import { createApartment } from '@podyezd/server/modules/register/saveApartment';
import { DEMO_ACCOUNTS } from '../../demoValues';
import { DEMO_TIME_ZONE } from '../demoClock';
import { backdateBy } from './seedContext';

export interface DemoHousehold {
  apartmentId: string;
  accountNumber: string;
  resident: Caller;
}

export interface DemoCompany {
  company: CompanyRow;
  buildingIds: [string, string];
  staff: TeamCaller;
  plumber: TeamCaller;
  electrician: TeamCaller;
  households: Record<'main' | 'second' | 'nextDoor' | 'upstairs' | 'neighbour', DemoHousehold>;
}

interface Person {
  contact: string;
  name: string;
}

const COMPANY = {
  name: 'Garden Quarter Management',
  supportEmail: 'support@example.com',
  phone: '+7 495 555-01-00',
  emergencyPhone: '+7 495 555-01-12',
  timeZone: DEMO_TIME_ZONE,
  dueDay: 25,
  bankDetails: {
    name: 'Garden Quarter Management',
    account: '40703810565880068251',
    bankName: 'Sample Bank',
    bic: '041634652',
    correspondentAccount: '30101810800000000652',
    taxId: '0010194095',
  },
};

export async function seedCompany(context: StorageContext): Promise<DemoCompany> {
  const { db } = context;
  const company = requireRow(await db.insert(companies).values(COMPANY).returning());
  const companyId = company.id;
  let linkAgeInDays = 500;

  async function addUser({ contact, name }: Person): Promise<Caller> {
    const user = await findOrCreateUser(db, {
      authId: contact,
      name,
      language: 'en',
      createdAt: context.clock.now(),
    });
    return { ...user, tokenHash: '' };
  }

  async function addTeamMember(person: Person, teamRole: TeamRole): Promise<TeamCaller> {
    const { id: userId } = await addUser(person);
    await runTransaction(db, (tx) => joinTeam(tx, { companyId, userId, teamRole }));
    return { ...(await getUser(db, userId)), companyId, tokenHash: '' };
  }

  async function addHousehold(
    buildingId: string,
    number: string,
    accountNumber: string,
    person: Person,
    status: 'approved' | 'pending' = 'approved',
  ): Promise<DemoHousehold> {
    const { id: apartmentId } = await createApartment(db, companyId, {
      buildingId,
      number,
      accountNumber,
      openingBalance: 0,
    });
    const resident = await addUser(person);
    const age = status === 'approved' ? { days: linkAgeInDays-- } : { hours: 2 };
    await db.insert(apartmentLinks).values({
      userId: resident.id,
      apartmentId,
      companyId,
      status,
      createdAt: backdateBy(context, age).clock.now(),
    });
    return { apartmentId, accountNumber, resident };
  }

  const { id: firstId } = await createBuilding(db, companyId, { addressText: '14 Sadovaya St' });
  const { id: secondId } = await createBuilding(db, companyId, { addressText: '3 Lipovaya Ave' });
  await addHousehold(
    secondId,
    '12',
    '0010000202',
    { contact: '+79005550112', name: 'Dmitry Volkov' },
    'pending',
  );
  return {
    company,
    buildingIds: [firstId, secondId],
    staff: await addTeamMember(DEMO_ACCOUNTS.staff, 'admin'),
    plumber: await addTeamMember(DEMO_ACCOUNTS.plumber, 'tradesperson'),
    electrician: await addTeamMember(
      { contact: 'electrician@example.com', name: 'Ruslan Galiev' },
      'tradesperson',
    ),
    households: {
      main: await addHousehold(firstId, '57', '0010000101', DEMO_ACCOUNTS.resident),
      second: await addHousehold(firstId, '8', '0010000104', DEMO_ACCOUNTS.resident),
      nextDoor: await addHousehold(firstId, '58', '0010000102', {
        contact: '+79005550158',
        name: 'Vera Lebedeva',
      }),
      upstairs: await addHousehold(firstId, '61', '0010000103', {
        contact: '+79005550161',
        name: 'Timur Aliev',
      }),
      neighbour: await addHousehold(secondId, '88', '0010000201', DEMO_ACCOUNTS.neighbour),
    },
  };
}
