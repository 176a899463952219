import { canManageOrganization } from '@leadlark/domain/permissions';
import { categorySchema, tagSchema } from '@leadlark/domain/schemas/recordSchemas';
import { listMatchingColumns, resolveMapping } from './columnMapping.js';
import { DATE_FIELDS } from './constants.js';
import { detectDateOrder, getCountryDateOrder, hasNumericDate } from './dateText.js';
import { isMetadataHeader } from './headerNames.js';
import { listColumnTexts } from './leadTable.js';
import { createTagSplitter } from './tagCell.js';
import { buildValueMapping, VALUE_MAPPED_FIELDS } from './valueMappings.js';

/** Bounds the damage when a free-text column is mapped to tags or category by mistake. */
const MAX_NEW_NAME_COUNT = 100;
// Matches 1250,50 and 1.250.000, which prove that 1.250 in the same column means 1250.
const DECIMAL_COMMA_PATTERN = /\d,\d{1,2}(?![\d,])|\.\d{3}\.\d{3}/;
const EMPTY_MARKER_PATTERN = /^([-–—]+|#?n\/a|na|nan|null)$/i;

/** True for text that people and exporters write in place of an empty cell. */
export function isEmptyMarker(text) {
  return EMPTY_MARKER_PATTERN.test(text);
}

/** Returns the tag or category names to create, and every usable name in lower case. */
function planNames(names, { existingNames, schema, canCreate }) {
  const usableNames = new Set(existingNames.map(name => name.toLowerCase()));
  const newNames = [];
  for (const name of new Set(names)) {
    const isNew = !usableNames.has(name.toLowerCase());
    if (
      isNew &&
      canCreate &&
      newNames.length < MAX_NEW_NAME_COUNT &&
      schema.isValidSync({ name })
    ) {
      usableNames.add(name.toLowerCase());
      newNames.push(name);
    }
  }
  return { usableNames, newNames };
}

function planDateOrder(texts, { chosenOrder, country }) {
  const detectedOrder = detectDateOrder(texts);
  return {
    order: chosenOrder ?? detectedOrder ?? getCountryDateOrder(country),
    isAmbiguous: detectedOrder === null && texts.some(hasNumericDate),
  };
}

function mapFields(fields, getValue) {
  return Object.fromEntries(fields.map(field => [field, getValue(field)]));
}

/**
 * Makes every decision that depends on a whole column, so that rows convert independently.
 * context is `{ actor, country, timeZone, now, members, tagNames, categoryNames }`.
 */
export function createImportPlan(table, options, context) {
  const { country, members } = context;
  const canCreate = canManageOrganization(context.actor);
  const splitTagNames = createTagSplitter(context.tagNames);
  const mapping = resolveMapping(table, { country, chosenMapping: options.mapping ?? {} });
  const listTexts = field =>
    listColumnTexts(table.rows, mapping[field]).filter(text => !isEmptyMarker(text));

  const unmappedColumns = [...table.headers.keys()].filter(
    index => !Object.values(mapping).includes(index),
  );
  const ignoredColumns = unmappedColumns.filter(
    index => options.ignoredColumns?.includes(index) ?? isMetadataHeader(table.headers[index]),
  );
  const noteColumns = unmappedColumns.filter(index => !ignoredColumns.includes(index));

  return {
    headers: table.headers,
    epochOffsetMs: table.epochOffsetMs,
    mapping,
    ignoredColumns,
    noteColumns,
    alternatePhoneColumns: listMatchingColumns(table, 'phone').filter(index =>
      noteColumns.includes(index),
    ),
    valueMappings: mapFields(VALUE_MAPPED_FIELDS, field =>
      buildValueMapping(field, listTexts(field), {
        members,
        chosenValues: options.valueMappings?.[field],
      }),
    ),
    dateOrders: mapFields(DATE_FIELDS, field =>
      planDateOrder(listTexts(field), { chosenOrder: options.dateOrders?.[field], country }),
    ),
    splitTagNames,
    tags: planNames(listTexts('tags').flatMap(splitTagNames), {
      existingNames: context.tagNames,
      schema: tagSchema,
      canCreate,
    }),
    categories: planNames(listTexts('category'), {
      existingNames: context.categoryNames,
      schema: categorySchema,
      canCreate,
    }),
    hasDecimalComma: listTexts('value').some(text => DECIMAL_COMMA_PATTERN.test(text)),
    defaultSource: options.source ?? 'other',
    timeZone: options.timeZone ?? context.timeZone,
    country,
    now: context.now,
  };
}
