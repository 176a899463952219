import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createApiClient } from '../api/createApiClient.js';
import { startTemporaryBackend } from '../backend/startBackend.js';
import { seedDatabase } from '../seed/seedDatabase.js';

let backend;
let installerRecords;
let consultantRecords;

before(async () => {
  backend = await startTemporaryBackend();
  const api = createApiClient({ apiUrl: backend.apiUrl });
  const { owner, consultant } = await seedDatabase(api, { timeZone: 'UTC' });
  installerRecords = await api.pullRecords(owner);
  consultantRecords = await api.pullRecords(consultant);
});
after(() => backend.close());

test('gives the installer 152 leads', () => {
  assert.equal(installerRecords.lead.length, 152);
});

test('gives the installer leads in every status', () => {
  const statuses = new Set(installerRecords.lead.map(lead => lead.status));

  assert.deepEqual(
    statuses,
    new Set(['new', 'contacted', 'qualified', 'proposal', 'converted', 'lost']),
  );
});

test('gives the installer three duplicate phone numbers', () => {
  const phoneNumbers = new Set(installerRecords.lead.map(lead => lead.phone));

  assert.equal(installerRecords.lead.length - phoneNumbers.size, 3);
});

test('schedules follow-ups before, on and after the current date', () => {
  const currentDate = new Date().toISOString().slice(0, 10);
  const dueDates = installerRecords.followUp
    .filter(followUp => followUp.state === 'scheduled')
    .map(followUp => followUp.dueAt.slice(0, 10));

  assert.ok(dueDates.some(date => date < currentDate));
  assert.ok(dueDates.includes(currentDate));
  assert.ok(dueDates.some(date => date > currentDate));
});

test('makes the consultant the only member of their organization', () => {
  assert.deepEqual(
    consultantRecords.membership.map(membership => membership.displayName),
    ['Meera Nair'],
  );
});
