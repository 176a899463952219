import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { createFileParser } from '../../src/imports/createFileParser.js';
import { buildLeadFile, buildTextFile, buildWorkbook, buildZipArchive } from './fixtureFiles.js';
import { IMPORT_CONTEXT } from './previewFile.js';

const SETTINGS = { options: {}, context: IMPORT_CONTEXT };

/** read-excel-file allocates every cell up to the damaged address, about 600 million. */
function buildWorkbookWithDamagedAddress() {
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const entries = unzipSync(buildWorkbook({ Leads: [['Asha', 9800000001]] }));
  const sheetXml = Buffer.from(entries[sheetPath]).toString().replace('r="B1"', 'r="BBBBBBB1"');
  return buildZipArchive({ ...entries, [sheetPath]: Buffer.from(sheetXml) });
}

test('stops a parser that exceeds the timeout', async () => {
  const parseFile = createFileParser({ timeoutMs: 1 });

  await assert.rejects(parseFile('previewLeadFile', buildLeadFile(50_000), SETTINGS), {
    code: 'file_too_complex',
  });
});

test('parses the next file after one has exceeded the memory limit', async () => {
  const parseFile = createFileParser();
  await assert.rejects(parseFile('previewLeadFile', buildWorkbookWithDamagedAddress(), SETTINGS), {
    code: 'file_too_complex',
  });

  const { preview } = await parseFile('previewLeadFile', buildLeadFile(1), SETTINGS);

  assert.equal(preview.rowCount, 1);
});

test('reads a CSV file with a million empty rows within the memory limit', async () => {
  const file = buildTextFile('Name,Phone,City', 'Asha,9800000001,Pune', ',,\n'.repeat(1_000_000));

  const { preview } = await createFileParser()('previewLeadFile', file, SETTINGS);

  assert.equal(preview.rowCount, 1);
});
