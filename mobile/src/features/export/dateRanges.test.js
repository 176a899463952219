import { resolveDateRange } from './dateRanges.js';

const NOW = '2026-04-10T06:30:00.000Z';

test.each([
  ['thisWeek', '2026-04-05T18:30:00.000Z', '2026-04-12T18:30:00.000Z'],
  ['thisMonth', '2026-03-31T18:30:00.000Z', '2026-04-30T18:30:00.000Z'],
  ['lastMonth', '2026-02-28T18:30:00.000Z', '2026-03-31T18:30:00.000Z'],
])('resolves the preset %s', (preset, start, end) => {
  expect(resolveDateRange({ preset }, NOW)).toMatchObject({ start, end });
});

test('includes the whole local days of from and to', () => {
  const dateRange = { preset: 'custom', from: '2026-03-31T19:00:00.000Z', to: NOW };

  expect(resolveDateRange(dateRange, NOW)).toEqual({
    start: '2026-03-31T18:30:00.000Z',
    end: '2026-04-10T18:30:00.000Z',
  });
});
