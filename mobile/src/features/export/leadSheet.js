import {
  LEAD_PRIORITY_LABELS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
} from '@leadlark/domain/labels';
import { getLeadCategory, getLeadTags } from '../leads/leadSelectors.js';

function getCategoryCell(lead, { categoriesById }) {
  return getLeadCategory(lead, categoriesById)?.name ?? null;
}

function getTagsCell(lead, { tagsById }) {
  const tagNames = getLeadTags(lead, tagsById).map(tag => tag.name);
  return tagNames.join(', ') || null;
}

function getAssigneeCell(lead, { membersByUserId }) {
  return membersByUserId.get(lead.assigneeId)?.displayName || null;
}

function getValueCell(lead) {
  return lead.value === null ? null : Number(lead.value);
}

function getNextFollowUpCell(lead, { nextFollowUpsByLeadId }) {
  const followUp = nextFollowUpsByLeadId.get(lead.id);
  return followUp ? new Date(followUp.dueAt) : null;
}

/** The server's importer recognizes these headers and labels. A width is a number of characters. */
const LEAD_COLUMNS = [
  { header: 'Name', width: 26, getCell: lead => lead.name },
  { header: 'Phone', width: 16, getCell: lead => lead.phone },
  { header: 'Email', width: 30, getCell: lead => lead.email },
  { header: 'Source', width: 10, getCell: lead => LEAD_SOURCE_LABELS[lead.source] },
  { header: 'Category', width: 16, getCell: getCategoryCell },
  { header: 'Tags', width: 26, getCell: getTagsCell },
  { header: 'Priority', width: 9, getCell: lead => LEAD_PRIORITY_LABELS[lead.priority] },
  { header: 'Status', width: 10, getCell: lead => LEAD_STATUS_LABELS[lead.status] },
  { header: 'Assignee', width: 18, getCell: getAssigneeCell },
  { header: 'Value', width: 14, getCell: getValueCell },
  { header: 'Created', width: 17, getCell: lead => new Date(lead.createdAt) },
  { header: 'Next follow-up', width: 17, getCell: getNextFollowUpCell },
];

/** references is `{ categoriesById, tagsById, membersByUserId, nextFollowUpsByLeadId }`. */
export function buildLeadSheet(leads, references) {
  return {
    name: 'Leads',
    columns: LEAD_COLUMNS,
    rows: leads.map(lead => LEAD_COLUMNS.map(column => column.getCell(lead, references))),
  };
}
