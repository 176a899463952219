import { v4 as createUuid } from 'uuid';

export const ORG_ID = '00000000-0000-4000-8000-000000000001';
export const OWNER_ID = '00000000-0000-4000-8000-0000000000a1';
export const MANAGER_ID = '00000000-0000-4000-8000-0000000000a2';
export const AGENT_ID = '00000000-0000-4000-8000-0000000000a3';
export const OTHER_AGENT_ID = '00000000-0000-4000-8000-0000000000a4';

const CREATED_AT = '2026-01-05T04:30:00.000Z';

export function buildOrganization(overrides) {
  return {
    id: ORG_ID,
    name: 'Acme Solar',
    ownerId: OWNER_ID,
    defaultCountry: 'IN',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    inviteCode: null,
    inviteExpiresAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

function buildRecord(defaults, overrides) {
  return { id: createUuid(), orgId: ORG_ID, ...defaults, ...overrides };
}

export function buildMembership(overrides) {
  const defaults = {
    userId: OWNER_ID,
    role: 'owner',
    active: true,
    departed: false,
    joinedAt: CREATED_AT,
    displayName: 'Olivia Owner',
    email: 'olivia@example.com',
  };
  return buildRecord(defaults, overrides);
}

/** The memberships of an owner, a manager and two agents. */
export function buildTeam() {
  return [
    buildMembership(),
    buildMembership({
      userId: MANAGER_ID,
      role: 'manager',
      displayName: 'Manoj Manager',
      email: 'manoj@example.com',
    }),
    buildMembership({
      userId: AGENT_ID,
      role: 'agent',
      displayName: 'Anita Agent',
      email: 'anita@example.com',
    }),
    buildMembership({
      userId: OTHER_AGENT_ID,
      role: 'agent',
      displayName: 'Bala Agent',
      email: 'bala@example.com',
    }),
  ];
}

export function buildLead(overrides) {
  const defaults = {
    name: 'Asha Verma',
    phone: '+919800000001',
    email: null,
    source: 'other',
    categoryId: null,
    tagIds: [],
    priority: 'medium',
    status: 'new',
    lostReason: null,
    assigneeId: OWNER_ID,
    createdBy: OWNER_ID,
    value: null,
    notes: '',
    distinctLeadIds: [],
    firstContactAt: null,
    lastContactAt: null,
    convertedAt: null,
    convertedBy: null,
    lostAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
    deletedAt: null,
    mergedIntoId: null,
    erased: false,
  };
  return buildRecord(defaults, overrides);
}

export function buildFollowUp(overrides) {
  const defaults = {
    ownerId: OWNER_ID,
    scheduledBy: OWNER_ID,
    dueAt: '2026-01-06T04:30:00.000Z',
    type: 'call',
    note: '',
    state: 'scheduled',
    suggested: false,
    completedAt: null,
    completedBy: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
  return buildRecord(defaults, overrides);
}

export function buildMessage(overrides) {
  const defaults = {
    userId: OWNER_ID,
    direction: 'out',
    channel: 'whatsapp',
    body: 'Hello',
    at: CREATED_AT,
  };
  return buildRecord(defaults, overrides);
}

export function buildActivity(overrides) {
  const defaults = {
    userId: OWNER_ID,
    kind: 'call',
    detail: { outcome: 'connected', note: '' },
    at: CREATED_AT,
    outboxItemId: null,
  };
  return buildRecord(defaults, overrides);
}

const SETTING_DEFAULTS = { deleted: false, updatedAt: CREATED_AT };

export function buildTag(overrides) {
  return buildRecord({ ...SETTING_DEFAULTS, name: 'Rooftop', mergedIntoId: null }, overrides);
}

export function buildCategory(overrides) {
  return buildRecord({ ...SETTING_DEFAULTS, name: 'Residential', color: 'green' }, overrides);
}

export function buildTemplate(overrides) {
  return buildRecord({ ...SETTING_DEFAULTS, title: 'Greeting', body: 'Hi {name}' }, overrides);
}
