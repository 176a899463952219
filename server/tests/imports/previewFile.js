import { previewLeadFile } from '../../src/imports/leadFile.js';
import { buildTextFile } from './fixtureFiles.js';

export const IMPORT_CONTEXT = {
  actor: { userId: 'asha', role: 'owner' },
  country: 'IN',
  timeZone: 'Asia/Kolkata',
  now: '2027-01-07T09:30:00.000Z',
  members: [{ userId: 'arjun', displayName: 'Arjun Shah', email: 'arjun@example.com' }],
  tagNames: [],
  categoryNames: [],
};

/** Runs the parser in the test's own thread, without a server. */
export async function previewFile(buffer, { options = {}, context } = {}) {
  const { preview } = await previewLeadFile(buffer, {
    options,
    context: { ...IMPORT_CONTEXT, ...context },
  });
  return preview;
}

export async function readLeads(buffer, settings) {
  const { rows } = await previewFile(buffer, settings);
  return rows.map(row => row.lead);
}

/** Returns the lead of a one-row file that has a name, a phone and the given column. */
export async function readLeadWithColumn(header, text, settings) {
  const [lead] = await readLeads(
    buildTextFile(`Name,Phone,${header}`, `Asha,9800000001,"${text}"`),
    settings,
  );
  return lead;
}
