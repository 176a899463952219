import { packBatches, serializeRows, splitIntoBatches } from './database.js';
import { createHistoryIndex, summarizeSegment } from './historyIndex.js';

/** Large enough that a first sync writes few keys, small enough that a timeline reads little. */
const MAX_ROWS_PER_SEGMENT = 100;

/** Parsing the values of one read blocks the JavaScript thread. */
const MAX_VALUES_PER_READ = 50;

function isActivity(row) {
  return 'kind' in row;
}

function splitByEntity(rows) {
  return { messages: rows.filter(row => !isActivity(row)), activities: rows.filter(isActivity) };
}

/** A merge moves a row to another lead, and a client can give a message and a call the same id. */
function getIdentity(row) {
  return `${row.leadId}/${isActivity(row)}/${row.id}`;
}

/**
 * Stores messages and activities in arrival order, in segments under `rows/<id>`. Each segment's
 * leads and time range are under `summary/<id>`, so that a timeline or a report reads only the
 * segments that concern it, and start-up reads nothing.
 */
export function createHistoryStore(database) {
  let index = null;

  async function loadIndex() {
    const loadedIndex = createHistoryIndex();
    const keys = (await database.listKeys()).filter(key => key.startsWith('summary/'));
    for (const batch of splitIntoBatches(keys, MAX_VALUES_PER_READ)) {
      (await database.readValues(batch)).forEach(loadedIndex.addSummary);
    }
    return loadedIndex;
  }

  function runWithIndex(task) {
    return database.runExclusive(async () => {
      index ??= await loadIndex();
      return task();
    });
  }

  /** Returns `{ id, rows }` for each segment in arrival order, with the rows that match isIncluded. */
  async function readSegments(segmentIds, isIncluded = () => true) {
    const sortedIds = Array.from(new Set(segmentIds)).sort((first, second) => first - second);
    const segments = [];
    for (const ids of splitIntoBatches(sortedIds, MAX_VALUES_PER_READ)) {
      const values = await database.readValues(ids.map(id => `rows/${id}`));
      ids.forEach((id, offset) => segments.push({ id, rows: values[offset].filter(isIncluded) }));
    }
    return segments;
  }

  async function readRows(segmentIds, isIncluded) {
    return (await readSegments(segmentIds, isIncluded)).flatMap(segment => segment.rows);
  }

  /** Writes each `{ id, rows, json }` atomically with its summary. */
  async function writeSegments(segments) {
    const entryGroups = segments.map(({ id, rows, json }) => {
      const summary = summarizeSegment(id, rows);
      return [
        { key: `rows/${id}`, json },
        { key: `summary/${id}`, json: JSON.stringify(summary), summary },
      ];
    });
    for (const batch of packBatches(entryGroups)) {
      await database.writeBatch(batch);
      batch.filter(entry => entry.summary).forEach(entry => index.addSummary(entry.summary));
    }
  }

  /** Rows never change, but they arrive again after a reassignment or an interrupted page. */
  async function omitStoredRows(rows) {
    const ids = new Set(rows.map(row => row.id));
    const storedRows = await readRows(rows.flatMap(index.findByRow), row => ids.has(row.id));
    const storedIdentities = new Set(storedRows.map(getIdentity));
    return storedRows.length === 0
      ? rows
      : rows.filter(row => !storedIdentities.has(getIdentity(row)));
  }

  async function appendRows(rows) {
    const lastSegment = index.segments[index.segments.length - 1];
    const hasRoom = lastSegment !== undefined && lastSegment.rowCount < MAX_ROWS_PER_SEGMENT;
    const firstId = hasRoom ? lastSegment.id : index.segments.length;
    const allRows = hasRoom ? (await readRows([firstId])).concat(rows) : rows;
    const parts = splitIntoBatches(allRows, MAX_ROWS_PER_SEGMENT).flatMap(serializeRows);
    await writeSegments(parts.map((part, offset) => ({ ...part, id: firstId + offset })));
  }

  async function saveRows(rows) {
    if (rows.length > 0) {
      await runWithIndex(async () => appendRows(await omitStoredRows(rows)));
    }
  }

  async function removeLeads(leadIds) {
    if (leadIds.length === 0) {
      return;
    }
    const leadIdSet = new Set(leadIds);
    await runWithIndex(async () => {
      const segmentIds = leadIds.flatMap(index.findByLeadId);
      const segments = await readSegments(segmentIds, row => !leadIdSet.has(row.leadId));
      await writeSegments(
        segments.map(segment => ({ ...segment, json: JSON.stringify(segment.rows) })),
      );
    });
  }

  function readAll() {
    return runWithIndex(async () => splitByEntity(await readRows(index.segments.keys())));
  }

  function readByLeadIds(leadIds) {
    const isIncluded = row => leadIds.includes(row.leadId);
    return runWithIndex(async () =>
      splitByEntity(await readRows(leadIds.flatMap(index.findByLeadId), isIncluded)),
    );
  }

  /** start is inclusive and end is exclusive. */
  function readByPeriod({ start, end }) {
    const isIncluded = row => row.at >= start && row.at < end;
    return runWithIndex(async () =>
      splitByEntity(await readRows(index.findByPeriod({ start, end }), isIncluded)),
    );
  }

  function clear() {
    return database.runExclusive(() => {
      index = null;
      return database.clear();
    });
  }

  return { saveRows, removeLeads, readAll, readByLeadIds, readByPeriod, clear };
}
