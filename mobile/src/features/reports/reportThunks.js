import { formatDayKey } from '../../formatting/dates.js';
import { loadPeriodHistory } from '../../sync/historyThunks.js';
import { createSpreadsheetFile } from '../export/spreadsheetFile.js';
import { selectCanManageTeam } from '../organizations/organizationSelectors.js';
import { selectMemberRanking, selectReportContext } from './reportSelectors.js';
import { buildReportSheets } from './reportSheets.js';
import { buildReportText } from './reportText.js';

/** Resolves to selectReportContext's result with memberRows, which is empty without a team to manage. */
function loadReportContext({ summary }) {
  return async (dispatch, getState) => {
    const context = selectReportContext(getState());
    if (!selectCanManageTeam(getState())) {
      return { ...context, memberRows: [] };
    }
    const { activities } = await dispatch(loadPeriodHistory(summary.period));
    const now = new Date().toISOString();
    return {
      ...context,
      memberRows: selectMemberRanking(getState(), { summary, activities, now }),
    };
  };
}

export function shareReportText(report) {
  return async (dispatch, getState, { services }) => {
    const context = await dispatch(loadReportContext(report));
    await services.share.shareText(buildReportText(report, context));
  };
}

export function shareReportSpreadsheet(report) {
  return async (dispatch, getState, { services }) => {
    const { type, start } = report.summary.period;
    const context = await dispatch(loadReportContext(report));
    const file = await createSpreadsheetFile({
      baseName: `report-${type}-${formatDayKey(start)}`,
      fileFormat: 'xlsx',
      sheets: buildReportSheets(report, context),
    });
    await services.share.shareFile(file);
  };
}
