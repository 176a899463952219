import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEngine } from '../../testing/createTestEngine.js';
import { buildLead, buildTag, ORG_ID } from '../../testing/recordFactories.js';

test('a lead tagged with a duplicate tag gets the original tag', () => {
  const lead = buildLead();
  const originalTag = buildTag({ name: 'Rooftop' });
  const duplicateTag = buildTag({ name: 'rooftop' });
  const engine = createTestEngine({ lead: [lead], tag: [originalTag] });
  engine.processItem('tag', duplicateTag);

  engine.processItem('lead', { id: lead.id, tagIds: [duplicateTag.id] });

  assert.deepEqual(engine.getOnlyRecord('lead').tagIds, [originalTag.id]);
});

test('rejects renaming a tag to the name of another', () => {
  const tag = buildTag({ name: 'Subsidy' });
  const engine = createTestEngine({ tag: [tag, buildTag({ name: 'Rooftop' })] });

  assert.equal(
    engine.processItem('tag', { id: tag.id, name: 'Rooftop' }).error.code,
    'duplicate_name',
  );
});

test('accepts a lead with a tag that was deleted while the device was offline', () => {
  const tag = buildTag({ deleted: true });

  const result = createTestEngine({ tag: [tag] }).processItem('lead', {
    name: 'Asha',
    phone: '9800000001',
    tagIds: [tag.id],
  });

  assert.equal(result.status, 'ok');
});

test('rejects an unknown time zone', () => {
  const result = createTestEngine().processItem('organization', {
    id: ORG_ID,
    timeZone: 'Mars/Olympus',
  });

  assert.deepEqual(result.error.details, { timeZone: 'Choose a time zone.' });
});
