import { listSnoozePresets } from './timePresets.js';

const NOW = '2026-04-10T06:30:00.000Z';

function listSnoozeTimes(dueAt) {
  return listSnoozePresets({ dueAt }, NOW).map(preset => preset.getDueAt(NOW));
}

test('snoozes an overdue follow-up to 1 hour from now or tomorrow at 10:00', () => {
  expect(listSnoozeTimes('2026-04-08T04:30:00.000Z')).toEqual([
    '2026-04-10T07:30:00.000Z',
    '2026-04-11T04:30:00.000Z',
  ]);
});

test("snoozes next week's follow-up only to 1 hour after its dueAt", () => {
  expect(listSnoozeTimes('2026-04-17T04:30:00.000Z')).toEqual(['2026-04-17T05:30:00.000Z']);
});
