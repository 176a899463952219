import { formatDayKey } from '../../formatting/dates.js';
import { createSpreadsheetFile } from '../export/spreadsheetFile.js';
import { selectReportContext } from './reportSelectors.js';
import { buildReportSheets } from './reportSheets.js';
import { buildReportText } from './reportText.js';

export function shareReportText(report) {
  return (dispatch, getState, { services }) =>
    services.share.shareText(buildReportText(report, selectReportContext(getState())));
}

export function shareReportSpreadsheet(report) {
  return async (dispatch, getState, { services }) => {
    const { type, start } = report.summary.period;
    const file = await createSpreadsheetFile({
      baseName: `report-${type}-${formatDayKey(start)}`,
      fileFormat: 'xlsx',
      sheets: buildReportSheets(report, selectReportContext(getState())),
    });
    await services.share.shareFile(file);
  };
}
