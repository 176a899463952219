import { OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { IMPORT_FIELD_LABELS } from '../importOptions.js';

export const IMPORT_ID = '00000000-0000-4000-8000-0000000000b1';

export function buildMapping(overrides) {
  const emptyEntries = Object.keys(IMPORT_FIELD_LABELS).map(field => [field, null]);
  return { ...Object.fromEntries(emptyEntries), name: 0, phone: 1, ...overrides };
}

export function buildImportPreview(overrides) {
  return {
    importId: IMPORT_ID,
    fileName: 'leads.csv',
    sheetName: null,
    sheetNames: [],
    columns: [
      { index: 0, header: 'Customer', samples: ['Meera Rao'] },
      { index: 1, header: 'Mobile', samples: ['9800000001'] },
      { index: 2, header: 'City', samples: ['Pune'] },
    ],
    mapping: buildMapping(),
    ignoredColumns: [],
    valueMappings: { status: [], source: [], priority: [], assignee: [] },
    dateOrders: { createdAt: { order: 'day_first', isAmbiguous: false } },
    newTagNames: [],
    newCategoryNames: [],
    rowCount: 1,
    newCount: 1,
    sameLeadCount: 0,
    samePhoneCount: 0,
    errorCount: 0,
    unreadCountsByField: {},
    rows: [],
    errorRows: [],
    samePhoneRows: [],
    ...overrides,
  };
}

export function buildLeadImport(overrides) {
  return {
    id: IMPORT_ID,
    userId: OWNER_ID,
    fileName: 'leads.csv',
    status: 'running',
    createdAt: '2027-01-04T10:00:00.000Z',
    rowCount: 2000,
    importedCount: 500,
    skippedCount: 0,
    failedCount: 0,
    removedCount: 0,
    keptCount: 0,
    ...overrides,
  };
}
