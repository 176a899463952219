export const ROLES = ['owner', 'manager', 'agent'];

export const LEAD_SOURCES = ['whatsapp', 'website', 'referral', 'walk_in', 'call', 'other'];
/** In ascending order of urgency. */
export const LEAD_PRIORITIES = ['low', 'medium', 'high', 'hot'];
export const OPEN_LEAD_STATUSES = ['new', 'contacted', 'qualified', 'proposal'];
export const LEAD_STATUSES = [...OPEN_LEAD_STATUSES, 'converted', 'lost'];
export const LEAD_SORT_ORDERS = ['next_follow_up', 'created', 'priority'];
export const LEAD_FILTER_CONDITIONS = ['never_contacted', 'no_follow_up', 'overdue'];

export const FOLLOW_UP_TYPES = ['call', 'whatsapp', 'meeting', 'other'];
/** The state `missed` is derived from dueAt and never stored. */
export const STORED_FOLLOW_UP_STATES = ['scheduled', 'done', 'cancelled'];

export const MESSAGE_DIRECTIONS = ['out', 'in'];
export const MESSAGE_CHANNELS = ['whatsapp', 'sms'];
export const CALL_OUTCOMES = ['connected', 'no_answer', 'busy', 'wrong_number'];

/** Entities that a device keeps in memory. */
export const RECORD_ENTITIES = [
  'lead',
  'followUp',
  'category',
  'tag',
  'template',
  'savedView',
  'membership',
  'organization',
];
/** Append-only entities that a device loads on demand. */
export const HISTORY_ENTITIES = ['message', 'activity'];
export const LEAD_CHILD_ENTITIES = ['followUp', ...HISTORY_ENTITIES];
export const SYNCED_ENTITIES = [...RECORD_ENTITIES, ...HISTORY_ENTITIES];

export const DEFAULT_COUNTRY = 'IN';
export const DEFAULT_CURRENCY = 'INR';
export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';
