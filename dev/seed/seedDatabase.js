import { TZDate } from '@date-fns/tz';
import { seedBusiness } from './seedBusiness.js';
import { SOLAR_INSTALLER } from './solarInstaller.js';
import { SOLO_CONSULTANT } from './soloConsultant.js';
import { TEST_LOGINS } from './testLogins.js';

/**
 * Creates the test logins and their organizations through the HTTP API, with working hours in
 * timeZone. Returns the members under the keys of TEST_LOGINS.
 */
export async function seedDatabase(api, { timeZone }) {
  const now = TZDate.tz(timeZone);

  const owner = await api.createOwner({
    ...TEST_LOGINS.owner,
    organizationName: SOLAR_INSTALLER.name,
    timeZone,
  });
  const manager = await api.createMember(owner, { ...TEST_LOGINS.manager, role: 'manager' });
  const agent = await api.createMember(owner, TEST_LOGINS.agent);
  const secondAgent = await api.createMember(owner, TEST_LOGINS.secondAgent);
  // A member who is listed more often gets more leads.
  const salespeople = [
    owner,
    owner,
    manager,
    manager,
    agent,
    agent,
    agent,
    secondAgent,
    secondAgent,
  ];
  await seedBusiness(api, { business: SOLAR_INSTALLER, owner, salespeople, now });
  await api.createLeads(manager, [
    {
      name: 'Green Acres School',
      source: 'referral',
      priority: 'hot',
      value: '1450000',
      assigneeId: agent.userId,
    },
    {
      name: 'Hotel Sahyadri',
      source: 'call',
      priority: 'high',
      value: '920000',
      assigneeId: secondAgent.userId,
    },
  ]);

  const consultant = await api.createOwner({
    ...TEST_LOGINS.consultant,
    organizationName: SOLO_CONSULTANT.name,
    timeZone,
  });
  await seedBusiness(api, {
    business: SOLO_CONSULTANT,
    owner: consultant,
    salespeople: [consultant],
    now,
  });

  return { owner, manager, agent, secondAgent, consultant };
}
