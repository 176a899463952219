import { fillTemplate } from '@leadlark/domain/templates';
import { addMinutes } from 'date-fns/addMinutes';
import { buildOutboxItem } from '../api/outboxItems.js';
import { pickWorkingTime } from './workingHours.js';

const STEP_SUCCESS_PROBABILITY = 0.68;
const LOSS_PROBABILITY = 0.35;
const CHECK_IN_PROBABILITY = 0.8;
// Relative to today, so that there are overdue, today's and future follow-ups.
const CHECK_IN_DAY_OFFSETS = [-3, -1, 0, 0, 1, 2, 3, 5, 7, 9, 12, 16];

/** Returns the backdated outbox items with which member works on lead, up to now. */
export function buildLeadHistory({ lead, createdAt, member, business, random, now }) {
  const items = [];
  let time = addMinutes(createdAt, random.pickInteger(5, 150));

  /** Appends an item at the current simulated time, and returns its record id. */
  function appendItem(entity, fields) {
    time = addMinutes(time, random.pickInteger(1, 4));
    const item = buildOutboxItem(entity, { ...fields, updatedAt: time });
    if (time <= now) {
      items.push(item);
    }
    return item.payload.id;
  }

  function appendOutgoingMessage(template) {
    const values = { lead, userName: member.displayName, organizationName: business.name };
    appendItem('message', { leadId: lead.id, body: fillTemplate(template, values) });
  }

  function appendCall(outcome) {
    const note = outcome === 'connected' ? random.pickElement(business.callNotes) : '';
    appendItem('activity', { leadId: lead.id, kind: 'call', detail: { outcome, note } });
  }

  function appendCompletedFollowUp(fields) {
    const dueAt = pickWorkingTime(random, time, random.pickInteger(1, 5));
    const id = appendItem('followUp', { leadId: lead.id, dueAt, ...fields });
    time = dueAt;
    appendItem('followUp', { id, state: 'done' });
  }

  function appendFirstContact() {
    if (random.pickBoolean(0.3)) {
      appendCall(random.pickElement(['no_answer', 'busy']));
    }
    appendOutgoingMessage(business.firstMessage);
    appendCall('connected');
    appendItem('lead', { id: lead.id, status: 'contacted' });
  }

  function appendStep({ status, followUp, incomingMessages, outgoingMessage }) {
    appendCompletedFollowUp(followUp);
    const body = random.pickElement(incomingMessages);
    appendItem('message', { leadId: lead.id, direction: 'in', body });
    appendOutgoingMessage(outgoingMessage);
    appendItem('lead', { id: lead.id, status });
  }

  function appendLoss() {
    appendCompletedFollowUp({ type: 'call', note: random.pickElement(business.checkInNotes) });
    const lostReason = random.pickElement(business.lostReasons);
    appendItem('lead', { id: lead.id, status: 'lost', lostReason });
  }

  function appendCheckIn() {
    const dueAt = pickWorkingTime(random, now, random.pickElement(CHECK_IN_DAY_OFFSETS));
    const type = random.pickElement(['call', 'whatsapp']);
    const note = random.pickElement(business.checkInNotes);
    if (dueAt > time) {
      appendItem('followUp', { leadId: lead.id, dueAt, type, note });
    }
  }

  appendFirstContact();
  for (const step of business.steps) {
    if (random.pickBoolean(STEP_SUCCESS_PROBABILITY)) {
      appendStep(step);
      continue;
    }
    if (random.pickBoolean(LOSS_PROBABILITY)) {
      appendLoss();
    } else if (random.pickBoolean(CHECK_IN_PROBABILITY)) {
      appendCheckIn();
    }
    break;
  }
  return items;
}
