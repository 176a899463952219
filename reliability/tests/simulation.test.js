import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startEnvironment } from '../simulation/environment.js';
import { runSeed } from '../simulation/runSeed.js';

const SEEDS = Array.from({ length: 20 }, (value, index) => index + 1);

let environment;

before(async () => {
  environment = await startEnvironment();
});

after(() => environment.close());

/** Until the test ends, PostgreSQL silently skips the row changes that match triggerCondition. */
async function skipRowChanges(context, triggerCondition) {
  await environment.pool.query(
    `CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
     CREATE TRIGGER skip_row BEFORE ${triggerCondition} EXECUTE FUNCTION skip_row()`,
  );
  context.after(() => environment.pool.query('DROP FUNCTION skip_row CASCADE'));
}

async function isViolationDetected(kind) {
  for (const seed of SEEDS) {
    const { violations } = await runSeed(environment, seed);
    if (violations.some(violation => violation.kind === kind)) {
      return true;
    }
  }
  return false;
}

for (const seed of SEEDS) {
  test(`seed ${seed} converges with no lost, duplicated or leaked record`, async () => {
    const { violations } = await runSeed(environment, seed);

    assert.deepEqual(violations, []);
  });
}

test('detects a duplicate write when item results are not stored', async context => {
  await skipRowChanges(context, 'INSERT ON outbox_results FOR EACH ROW');

  assert.equal(await isViolationDetected('duplicate_write'), true);
});

test("detects a missing row when a reassigned lead's history keeps its timestamps", async context => {
  await skipRowChanges(
    context,
    'UPDATE ON activities FOR EACH ROW WHEN (NEW.lead_id = OLD.lead_id)',
  );

  assert.equal(await isViolationDetected('missing_row'), true);
});

test('detects a row outside the scope when removals are not stored', async context => {
  await skipRowChanges(context, 'INSERT ON lead_removals FOR EACH ROW');

  assert.equal(await isViolationDetected('row_outside_scope'), true);
});

test('detects a lost write when acknowledged edits of notes are not stored', async context => {
  await skipRowChanges(context, 'UPDATE ON leads FOR EACH ROW WHEN (NEW.notes <> OLD.notes)');

  assert.equal(await isViolationDetected('lost_write'), true);
});
