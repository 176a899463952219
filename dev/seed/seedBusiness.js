import { subMinutes } from 'date-fns/subMinutes';
import { buildOutboxItem } from '../api/outboxItems.js';
import { buildContact } from './contacts.js';
import { buildLeadHistory } from './leadHistory.js';
import { createRandom } from './random.js';
import { pickWorkingTime } from './workingHours.js';

const RANDOM_SEED = 20_240_601;
const HISTORY_DAY_COUNT = 42;
const MAX_UNCONTACTED_AGE_DAYS = 5;
const VALUE_STEP = 5000;
// Repeated entries are picked more often.
const SOURCES = [
  'whatsapp',
  'whatsapp',
  'whatsapp',
  'website',
  'website',
  'referral',
  'referral',
  'call',
  'walk_in',
  'other',
];
const PRIORITIES = ['low', 'low', 'medium', 'medium', 'medium', 'medium', 'high', 'high', 'hot'];

/** Returns the tag ids, and the categories with their ids, each repeated `weight` times. */
async function seedCategoriesAndTags(api, owner, business) {
  const weightedCategories = [];
  for (const category of business.categories) {
    const { id } = await api.saveRecord(owner, 'category', {
      name: category.name,
      color: category.color,
    });
    weightedCategories.push(...Array(category.weight).fill({ ...category, id }));
  }
  const tags = await api.applyItems(
    owner,
    business.tags.map(name => buildOutboxItem('tag', { name })),
  );
  return { weightedCategories, tagIds: tags.map(tag => tag.id) };
}

function buildLeadFields(random, contact, { weightedCategories, tagIds }) {
  const category = random.pickElement(weightedCategories);
  const value = Math.round(random.pickInteger(...category.valueRange) / VALUE_STEP) * VALUE_STEP;
  return {
    ...contact,
    email: random.pickBoolean(0.6) ? contact.email : null,
    source: random.pickElement(SOURCES),
    priority: random.pickElement(PRIORITIES),
    categoryId: category.id,
    tagIds: tagIds.filter(() => random.pickBoolean(0.2)),
    value: String(value),
    notes: random.pickBoolean(0.7) ? random.pickElement(category.notes) : '',
  };
}

function pickCreationTime(random, now, ageDays) {
  const workingTime = pickWorkingTime(random, now, -ageDays);
  const recentTime = subMinutes(now, random.pickInteger(5, 90));
  return workingTime < now ? workingTime : recentTime;
}

/** Repeated enquiries from the website: the same phone number under a shorter name, unassigned. */
function buildDuplicateLeads(random, business, now) {
  return Array.from({ length: business.duplicateCount }, (_, index) => {
    const contactIndex =
      business.firstContactIndex + random.pickInteger(20, business.leadCount - 1);
    const { name, phone, email } = buildContact(contactIndex);
    const [firstName, lastName] = name.split(' ');
    return {
      name: `${firstName} ${lastName[0]}.`,
      phone,
      email,
      source: 'website',
      assigneeId: null,
      notes: 'Please call me back about the price.',
      updatedAt: pickCreationTime(random, now, index + 1),
    };
  });
}

/** Writes the records of business. Each lead is created and worked on by one of salespeople. */
export async function seedBusiness(api, { business, owner, salespeople, now }) {
  const random = createRandom(RANDOM_SEED);
  const categoriesAndTags = await seedCategoriesAndTags(api, owner, business);
  const itemsByMember = new Map(salespeople.map(member => [member, []]));

  for (let index = 0; index < business.leadCount; index++) {
    const ageDays = Math.floor((index * HISTORY_DAY_COUNT) / business.leadCount);
    const createdAt = pickCreationTime(random, now, ageDays);
    const member = random.pickElement(salespeople);
    const contact = buildContact(business.firstContactIndex + index);
    const leadItem = buildOutboxItem('lead', {
      ...buildLeadFields(random, contact, categoriesAndTags),
      assigneeId: member.userId,
      updatedAt: createdAt,
    });
    const isUncontacted = ageDays <= MAX_UNCONTACTED_AGE_DAYS && random.pickBoolean(0.5);
    const historyItems = isUncontacted
      ? []
      : buildLeadHistory({ lead: leadItem.payload, createdAt, member, business, random, now });
    itemsByMember.get(member).push(leadItem, ...historyItems);
  }

  for (const [member, items] of itemsByMember) {
    await api.applyItems(member, items);
  }
  await api.createLeads(owner, buildDuplicateLeads(random, business, now));
}
