import { summarizePunctuality } from './followUpMetrics.js';
import {
  groupByLostReason,
  splitConversionBySource,
  splitConversionByTime,
  summarizeConversion,
  summarizeFirstContact,
  summarizeOpenLeads,
} from './leadMetrics.js';
import { getPreviousPeriod, isInInterval } from './periods.js';

function summarizePeriod({ leads, followUps }, period, now) {
  const conversion = summarizeConversion(leads, period);
  return {
    lostLeads: leads.filter(lead => isInInterval(lead.lostAt, period)),
    ...conversion,
    ...summarizeOpenLeads(leads, period),
    ...summarizeFirstContact(conversion.createdLeads),
    ...summarizePunctuality(followUps, period, now),
  };
}

/** records is `{ leads, followUps }`, without deleted leads and their follow-ups. */
export function buildReport(records, period, now) {
  const summary = summarizePeriod(records, period, now);
  return {
    summary,
    previousSummary: summarizePeriod(records, getPreviousPeriod(period), now),
    isInProgress: now < period.end,
    timeSeries: splitConversionByTime(summary, period),
    sources: splitConversionBySource(summary),
    lostReasons: groupByLostReason(summary.lostLeads),
  };
}
