import { parseDayKey } from '@leadlark/domain/calendar';
import { buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { buildAgendaRows } from './agendaRows.js';

const NOW = '2026-04-10T06:30:00.000Z';
const THIS_MORNING = '2026-04-10T04:30:00.000Z';
const LAST_WEEK = '2026-04-03T04:30:00.000Z';

function listRowKeys(type, options) {
  const rows = buildAgendaRows({
    followUps: [],
    overdueFollowUps: [],
    suggestions: [],
    selectedDay: parseDayKey('2026-04-10'),
    expandedSections: [],
    now: NOW,
    ...options,
  });
  return rows.filter(row => row.type === type).map(row => row.key);
}

function buildOverdueOptions(dueAt) {
  const followUps = ['a', 'b', 'c'].map(id => buildFollowUp({ id, dueAt }));
  return { followUps, overdueFollowUps: followUps };
}

test('lists 2 rows of an older backlog', () => {
  const keys = listRowKeys('followUp', buildOverdueOptions(LAST_WEEK));

  expect(keys).toEqual(['overdue/a', 'overdue/b']);
});

test('lists each follow-up that fell due today once, under Overdue', () => {
  const keys = listRowKeys('followUp', buildOverdueOptions(THIS_MORNING));

  expect(keys).toEqual(['overdue/a', 'overdue/b', 'overdue/c']);
});

test('lists overdue follow-ups under their own day when it is selected', () => {
  const selectedDay = parseDayKey('2026-04-03');

  const keys = listRowKeys('followUp', { ...buildOverdueOptions(LAST_WEEK), selectedDay });

  expect(keys).toEqual(['day/a', 'day/b', 'day/c']);
});

test("orders a day's open follow-ups by time, before the done ones", () => {
  const followUps = [
    buildFollowUp({ id: 'done', dueAt: THIS_MORNING, state: 'done' }),
    buildFollowUp({ id: 'later', dueAt: '2026-04-10T12:00:00.000Z' }),
    buildFollowUp({ id: 'earlier', dueAt: '2026-04-10T09:00:00.000Z' }),
  ];

  expect(listRowKeys('followUp', { followUps })).toEqual(['day/earlier', 'day/later', 'day/done']);
});

describe('with 21 suggestions', () => {
  const suggestions = Array.from({ length: 21 }, () => ({ lead: buildLead() }));

  test('lists 20', () => {
    expect(listRowKeys('suggestion', { suggestions })).toHaveLength(20);
  });

  test('lists 21 when the section is expanded', () => {
    const keys = listRowKeys('suggestion', { suggestions, expandedSections: ['suggested'] });

    expect(keys).toHaveLength(21);
  });
});
