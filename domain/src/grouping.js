/** Like Map.groupBy, which Hermes lacks. */
export function groupRecords(records, getKey) {
  const groupsByKey = new Map();
  records.forEach(record => {
    const key = getKey(record);
    const group = groupsByKey.get(key);
    if (group) {
      group.push(record);
    } else {
      groupsByKey.set(key, [record]);
    }
  });
  return groupsByKey;
}

/** Returns one array of records for each key, the largest first. */
export function listGroupsBySize(records, getKey) {
  const groups = Array.from(groupRecords(records, getKey).values());
  return groups.sort((first, second) => second.length - first.length);
}
