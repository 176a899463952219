import { packBatches, serializeRows } from './database.js';

/** Stands in for the lead id of an Activity that concerns no lead. */
const NO_LEAD = 'none';

function getMonth(timestamp) {
  return timestamp.slice(0, 'YYYY-MM'.length);
}

function isActivity(row) {
  return 'kind' in row;
}

function splitByEntity(rows) {
  return { messages: rows.filter(row => !isActivity(row)), activities: rows.filter(isActivity) };
}

function mergeRows(storedRows, newRows) {
  if (storedRows.length === 0) {
    return newRows;
  }
  // A client chooses ids, so a message and an Activity can share one.
  const getIdentity = row => (isActivity(row) ? `activity/${row.id}` : row.id);
  const newIdentities = new Set(newRows.map(getIdentity));
  return storedRows.filter(row => !newIdentities.has(getIdentity(row))).concat(newRows);
}

function groupByLeadAndMonth(rows) {
  const groups = new Map();
  for (const row of rows) {
    const leadId = row.leadId ?? NO_LEAD;
    const keyPrefix = `${getMonth(row.at)}/${leadId}/`;
    const group = groups.get(keyPrefix);
    if (group) {
      group.rows.push(row);
    } else {
      groups.set(keyPrefix, { leadId, keyPrefix, rows: [row] });
    }
  }
  return Array.from(groups.values());
}

/**
 * Stores messages and activities under `<UTC month>/<leadId>/<part>`, so that a timeline reads one
 * lead's keys, a report reads one period's keys, and start-up reads none. Rows arrive in time order,
 * so with the month first, a page changes only a small part of the database's index.
 */
export function createHistoryStore(database) {
  let keysByLeadId = null;

  function addToIndex(leadId, key) {
    const keys = keysByLeadId.get(leadId);
    if (!keys) {
      keysByLeadId.set(leadId, [key]);
    } else if (!keys.includes(key)) {
      keys.push(key);
    }
  }

  function getLeadKeys(leadId) {
    return keysByLeadId.get(leadId) ?? [];
  }

  function listAllKeys() {
    return Array.from(keysByLeadId.values()).flat();
  }

  function runWithIndex(task) {
    return database.runExclusive(async () => {
      if (!keysByLeadId) {
        const keys = await database.listKeys();
        keysByLeadId = new Map();
        keys.forEach(key => addToIndex(key.split('/')[1], key));
      }
      return task();
    });
  }

  async function readRows(keys) {
    return (await database.readValues(keys)).flat();
  }

  function serializeGroup({ leadId, keyPrefix, rows, storedKeys }, storedRowsByKey) {
    const storedRows = storedKeys.flatMap(key => storedRowsByKey.get(key));
    const parts = serializeRows(mergeRows(storedRows, rows)).map(part => part.json);
    while (parts.length < storedKeys.length) {
      parts.push('[]');
    }
    return parts.map((json, partIndex) => ({ leadId, key: `${keyPrefix}${partIndex}`, json }));
  }

  async function saveRows(rows) {
    if (rows.length === 0) {
      return;
    }
    await runWithIndex(async () => {
      const groups = groupByLeadAndMonth(rows).map(group => ({
        ...group,
        storedKeys: getLeadKeys(group.leadId).filter(key => key.startsWith(group.keyPrefix)),
      }));
      const storedKeys = groups.flatMap(group => group.storedKeys);
      const storedValues = await database.readValues(storedKeys);
      const storedRowsByKey = new Map(storedKeys.map((key, index) => [key, storedValues[index]]));
      for (const batch of packBatches(
        groups.map(group => serializeGroup(group, storedRowsByKey)),
      )) {
        await database.writeBatch(batch);
        batch.forEach(entry => addToIndex(entry.leadId, entry.key));
      }
    });
  }

  async function removeLeads(leadIds) {
    if (leadIds.length === 0) {
      return;
    }
    await runWithIndex(async () => {
      try {
        await database.removeKeys(leadIds.flatMap(getLeadKeys));
      } catch (error) {
        // Some of the keys may be gone, so the index has to be read again.
        keysByLeadId = null;
        throw error;
      }
      leadIds.forEach(leadId => keysByLeadId.delete(leadId));
    });
  }

  function readAll() {
    return runWithIndex(async () => splitByEntity(await readRows(listAllKeys())));
  }

  function readByLeadIds(leadIds) {
    return runWithIndex(async () => splitByEntity(await readRows(leadIds.flatMap(getLeadKeys))));
  }

  /** start is inclusive and end is exclusive. */
  function readByPeriod({ start, end }) {
    return runWithIndex(async () => {
      const keys = listAllKeys().filter(key => {
        const month = getMonth(key);
        return month >= getMonth(start) && month <= getMonth(end);
      });
      return splitByEntity((await readRows(keys)).filter(row => row.at >= start && row.at < end));
    });
  }

  function clear() {
    return database.runExclusive(() => {
      keysByLeadId = null;
      return database.clear();
    });
  }

  return { saveRows, removeLeads, readAll, readByLeadIds, readByPeriod, clear };
}
