import { formatDayKey } from '../../formatting/dates.js';
import { selectNextFollowUpsByLeadId } from '../follow-ups/followUpSelectors.js';
import { selectFilterReferences } from '../lead-list/leadListSelectors.js';
import { buildLeadSheet } from './leadSheet.js';
import { createSpreadsheetFile } from './spreadsheetFile.js';

/** Builds the file, which blocks the JavaScript thread, and opens the share sheet. */
export function exportLeads(leads, fileFormat) {
  return async (dispatch, getState, { services }) => {
    const sheet = buildLeadSheet(leads, {
      ...selectFilterReferences(getState()),
      nextFollowUpsByLeadId: selectNextFollowUpsByLeadId(getState()),
    });
    const baseName = `leads-${formatDayKey(new Date())}`;
    const file = await createSpreadsheetFile({ baseName, fileFormat, sheets: [sheet] });
    await services.share.shareFile(file);
  };
}
