// The checks read the tables and apply the scope rule themselves. They share no code with the server.

const TABLE_BY_ENTITY = {
  lead: 'leads',
  followUp: 'follow_ups',
  message: 'messages',
  activity: 'activities',
  template: 'templates',
  membership: 'memberships',
};
const SERVER_ONLY_COLUMNS = ['synced_at', 'field_updated_at', 'role_changed_at'];

function convertToRecord(row) {
  const entries = Object.entries(row)
    .filter(([column]) => !SERVER_ONLY_COLUMNS.includes(column))
    .map(([column, value]) => [
      column.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
      value instanceof Date ? value.toISOString() : value,
    ]);
  return Object.fromEntries(entries);
}

/** Returns every row of the database, which holds one organization, as an array per entity. */
export async function readServerRows(pool) {
  const rowsByEntity = {};
  for (const [entity, table] of Object.entries(TABLE_BY_ENTITY)) {
    const { rows } = await pool.query(`SELECT * FROM ${table}`);
    rowsByEntity[entity] = rows.map(convertToRecord);
  }
  return rowsByEntity;
}

export function filterVisibleRows(serverRows, userId) {
  const { role } = serverRows.membership.find(membership => membership.userId === userId);
  if (role !== 'agent') {
    return serverRows;
  }
  const leads = serverRows.lead.filter(lead => [lead.assigneeId, lead.createdBy].includes(userId));
  const hasVisibleLead = row => leads.some(lead => lead.id === row.leadId);
  return {
    ...serverRows,
    lead: leads,
    followUp: serverRows.followUp.filter(hasVisibleLead),
    message: serverRows.message.filter(hasVisibleLead),
    activity: serverRows.activity.filter(hasVisibleLead),
  };
}

export function findRow(rows, id) {
  return rows.find(row => row.id === id);
}
