function createIdentityKey({ name, phone }) {
  return `${phone} ${name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ')}`;
}

/** Finds, among the added `{ name, phone }` records, the one that a lead duplicates. */
export function createDuplicateIndex(records = []) {
  const recordsByPhone = new Map();
  const recordsByIdentity = new Map();

  function addRecord(record) {
    const identityKey = createIdentityKey(record);
    recordsByPhone.set(record.phone, recordsByPhone.get(record.phone) ?? record);
    recordsByIdentity.set(identityKey, recordsByIdentity.get(identityKey) ?? record);
  }

  /** Returns `{ kind: 'same_lead' | 'same_phone', record }` or null. */
  function findMatch(lead) {
    if (!recordsByPhone.has(lead.phone)) {
      return null;
    }
    const record = recordsByIdentity.get(createIdentityKey(lead));
    return record
      ? { kind: 'same_lead', record }
      : { kind: 'same_phone', record: recordsByPhone.get(lead.phone) };
  }

  records.forEach(addRecord);
  return { addRecord, findMatch };
}

/** Adds `duplicate: { kind, rowNumber, name }` to each row that repeats an earlier row's phone. */
export function markRepeatedRows(rows) {
  const earlierRows = createDuplicateIndex();
  return rows.map(row => {
    if (!row.lead) {
      return row;
    }
    const match = earlierRows.findMatch(row.lead);
    earlierRows.addRecord({ rowNumber: row.rowNumber, name: row.lead.name, phone: row.lead.phone });
    return match
      ? {
          ...row,
          duplicate: {
            kind: match.kind,
            rowNumber: match.record.rowNumber,
            name: match.record.name,
          },
        }
      : row;
  });
}

/** A `same_lead` row is always skipped. The user decides on `same_phone` rows. */
export function isRowSkipped({ rowNumber, duplicate }, { samePhoneAction, samePhoneExceptions }) {
  if (duplicate?.kind !== 'same_phone') {
    return duplicate !== undefined;
  }
  const isException = samePhoneExceptions.includes(rowNumber);
  return samePhoneAction === 'skip' ? !isException : isException;
}
