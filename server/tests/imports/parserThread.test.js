import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFileParser } from '../../src/imports/parserThread.js';
import { buildLeadFile, buildTextFile } from './fixtureFiles.js';
import { IMPORT_CONTEXT } from './previewFile.js';

const SETTINGS = { options: {}, context: IMPORT_CONTEXT };
const MEMORY_EXHAUSTING_FILE = buildTextFile('a\n'.repeat(5_000_000));

test('stops a parser that exceeds the timeout', async () => {
  const parseFile = createFileParser({ timeoutMs: 1 });

  await assert.rejects(parseFile('previewLeadFile', buildLeadFile(5000), SETTINGS), {
    code: 'file_too_complex',
  });
});

test('parses the next file after one has exceeded the memory limit', async () => {
  const parseFile = createFileParser({ maxHeapMegabytes: 64 });
  await assert.rejects(parseFile('previewLeadFile', MEMORY_EXHAUSTING_FILE, SETTINGS), {
    code: 'file_too_complex',
  });

  const { preview } = await parseFile('previewLeadFile', buildLeadFile(1), SETTINGS);

  assert.equal(preview.rowCount, 1);
});
