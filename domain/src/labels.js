export const ROLE_LABELS = { owner: 'Owner', manager: 'Manager', agent: 'Agent' };

export const LEAD_SOURCE_LABELS = {
  whatsapp: 'WhatsApp',
  website: 'Website',
  referral: 'Referral',
  walk_in: 'Walk-in',
  call: 'Call',
  other: 'Other',
};

export const LEAD_PRIORITY_LABELS = { low: 'Low', medium: 'Medium', high: 'High', hot: 'Hot' };

export const LEAD_STATUS_LABELS = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  proposal: 'Proposal',
  converted: 'Converted',
  lost: 'Lost',
};

export const LEAD_FIELD_LABELS = {
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  source: 'Source',
  categoryId: 'Category',
  tagIds: 'Tags',
  priority: 'Priority',
  status: 'Status',
  lostReason: 'Lost reason',
  assigneeId: 'Assignee',
  value: 'Value',
  notes: 'Notes',
};

export const FOLLOW_UP_TYPE_LABELS = {
  call: 'Call',
  whatsapp: 'WhatsApp',
  meeting: 'Meeting',
  other: 'Other',
};

export const FOLLOW_UP_STATE_LABELS = {
  scheduled: 'Scheduled',
  done: 'Done',
  missed: 'Missed',
  cancelled: 'Cancelled',
};

export const MESSAGE_CHANNEL_LABELS = { whatsapp: 'WhatsApp', sms: 'SMS' };

export const CALL_OUTCOME_LABELS = {
  connected: 'Connected',
  no_answer: 'No answer',
  busy: 'Busy',
  wrong_number: 'Wrong number',
};
