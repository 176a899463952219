import {
  parseLocalTime,
  REPORT_FOLLOW_UPS,
  REPORT_LEADS,
} from '@leadlark/domain/testing/reportRecords';
import { renderApp } from '../../../testing/renderApp.jsx';

/** Renders route with the report data set. time, in the format of parseLocalTime, is a Monday by default. */
export function renderWithReportRecords(route, { time = '04-13 12:00', records, userId } = {}) {
  jest.useFakeTimers({ now: new Date(parseLocalTime(time)) });
  return renderApp({
    route,
    userId,
    records: { lead: REPORT_LEADS, followUp: REPORT_FOLLOW_UPS, ...records },
  });
}
