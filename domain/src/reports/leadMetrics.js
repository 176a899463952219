// Each metric keeps the leads that it counts, so that a screen can list them.
import { LEAD_SOURCES } from '../constants.js';
import { listGroupsBySize } from '../grouping.js';
import { getElapsedDays } from '../timestamps.js';
import { isInInterval, splitPeriod } from './periods.js';
import { calculateMedian, calculatePercentage } from './statistics.js';

const MINUTES_PER_DAY = 1440;

/** Adds whole hundredths, which have no floating-point error. */
export function sumLeadValues(leads) {
  return leads.reduce((sum, lead) => sum + Math.round(Number(lead.value ?? 0) * 100), 0) / 100;
}

/** The rate can exceed 100, because a converted lead may have been created in an earlier period. */
function buildConversion(createdLeads, convertedLeads) {
  const conversionRate = calculatePercentage(convertedLeads.length, createdLeads.length);
  return { createdLeads, convertedLeads, conversionRate };
}

/** Returns `{ period, createdLeads, convertedLeads, conversionRate, wonValue }`. */
export function summarizeConversion(leads, period) {
  const createdLeads = leads.filter(lead => isInInterval(lead.createdAt, period));
  const convertedLeads = leads.filter(lead => isInInterval(lead.convertedAt, period));
  return {
    period,
    ...buildConversion(createdLeads, convertedLeads),
    wonValue: sumLeadValues(convertedLeads),
  };
}

/** Splits a result of summarizeConversion by source, most created first, without unused sources. */
export function splitConversionBySource({ createdLeads, convertedLeads }) {
  return LEAD_SOURCES.map(source => {
    const hasSource = lead => lead.source === source;
    return {
      source,
      ...buildConversion(createdLeads.filter(hasSource), convertedLeads.filter(hasSource)),
    };
  })
    .filter(row => row.createdLeads.length > 0 || row.convertedLeads.length > 0)
    .sort((first, second) => second.createdLeads.length - first.createdLeads.length);
}

/** Counts a result of summarizeConversion in each interval of period. */
export function splitConversionByTime({ createdLeads, convertedLeads }, period) {
  return splitPeriod(period).map(interval => ({
    interval,
    createdCount: createdLeads.filter(lead => isInInterval(lead.createdAt, interval)).length,
    convertedCount: convertedLeads.filter(lead => isInInterval(lead.convertedAt, interval)).length,
  }));
}

/**
 * Returns `{ openLeads, openValue }` at the end of interval. A lead records only its latest closing,
 * so one that has since been reopened counts as open throughout.
 */
export function summarizeOpenLeads(leads, { end }) {
  const openLeads = leads.filter(lead => {
    const closedAt = lead.convertedAt ?? lead.lostAt;
    return lead.createdAt < end && (closedAt === null || closedAt >= end);
  });
  return { openLeads, openValue: sumLeadValues(openLeads) };
}

/** Returns `[{ reason, leads }]`, most frequent first. Ignores case; reason is null if none was given. */
export function groupByLostReason(lostLeads) {
  return listGroupsBySize(lostLeads, lead => (lead.lostReason ?? '').toLowerCase()).map(leads => ({
    reason: leads[0].lostReason || null,
    leads,
  }));
}

/** Returns `{ contactedLeads, medianContactMinutes }`; the median is null without contacted leads. */
export function summarizeFirstContact(createdLeads) {
  const contactedLeads = createdLeads.filter(lead => lead.firstContactAt !== null);
  // A call or a chat can be logged with a time before the lead was entered.
  const medianDays = calculateMedian(
    contactedLeads.map(lead => Math.max(0, getElapsedDays(lead.createdAt, lead.firstContactAt))),
  );
  return {
    contactedLeads,
    medianContactMinutes: medianDays === null ? null : Math.round(medianDays * MINUTES_PER_DAY),
  };
}
