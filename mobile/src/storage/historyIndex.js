import { getEarlierTimestamp, getLaterTimestamp } from '@leadlark/domain/timestamps';

/** Returns what the index keeps of a segment. firstAt and lastAt are null when it has no rows. */
export function summarizeSegment(id, rows) {
  const times = rows.map(row => row.at);
  return {
    id,
    rowCount: rows.length,
    leadIds: Array.from(new Set(rows.map(row => row.leadId))),
    firstAt: times.reduce(getEarlierTimestamp, null),
    lastAt: times.reduce(getLaterTimestamp, null),
  };
}

/** Finds the segments that may hold a lead's or a period's rows, without reading any. */
export function createHistoryIndex() {
  /** Segment ids are consecutive from 0, so they are the indexes of this array. */
  const segments = [];
  const segmentIdsByLeadId = new Map();

  function addSummary({ id, rowCount, leadIds, firstAt, lastAt }) {
    segments[id] = { id, rowCount, firstAt, lastAt };
    for (const leadId of leadIds) {
      const segmentIds = segmentIdsByLeadId.get(leadId);
      if (!segmentIds) {
        segmentIdsByLeadId.set(leadId, [id]);
      } else if (!segmentIds.includes(id)) {
        segmentIds.push(id);
      }
    }
  }

  function findByLeadId(leadId) {
    return segmentIdsByLeadId.get(leadId) ?? [];
  }

  /** Rows mostly arrive in time order, so this finds no segment for most new rows. */
  function findByRow({ leadId, at }) {
    return findByLeadId(leadId).filter(
      id => segments[id].lastAt >= at && segments[id].firstAt <= at,
    );
  }

  function findByPeriod({ start, end }) {
    return segments
      .filter(({ firstAt, lastAt }) => lastAt >= start && firstAt < end)
      .map(({ id }) => id);
  }

  return { segments, addSummary, findByLeadId, findByRow, findByPeriod };
}
