import { groupFollowUpsByDay, sortByDueAt } from '@leadlark/domain/calendar';
import { isFollowUpOverdue } from '@leadlark/domain/followUps';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

const MIN_OVERDUE_PREVIEW_COUNT = 2;
const SUGGESTION_PREVIEW_COUNT = 20;

/** A backlog must not push the selected day off the screen, but what fell due today always shows. */
function getOverduePreviewCount({ overdueFollowUps, selectedDay, now }) {
  if (!isSameDay(selectedDay, now)) {
    return 0;
  }
  const todayStart = startOfDay(now).toISOString();
  const dueTodayCount = overdueFollowUps.filter(({ dueAt }) => dueAt >= todayStart).length;
  return Math.max(MIN_OVERDUE_PREVIEW_COUNT, dueTodayCount);
}

function buildFollowUpRow(section, followUp) {
  return { key: `${section}/${followUp.id}`, type: 'followUp', followUp };
}

function buildCollapsibleSection({ section, items, previewCount, expandedSections, buildRow }) {
  if (items.length === 0) {
    return [];
  }
  const isExpanded = expandedSections.includes(section);
  const header = {
    key: section,
    type: 'collapsibleHeader',
    section,
    count: items.length,
    isExpanded,
    canToggle: items.length > previewCount,
  };
  return [header, ...(isExpanded ? items : items.slice(0, previewCount)).map(buildRow)];
}

/** Open follow-ups come before done ones. Today's overdue ones are listed only under Overdue. */
function buildDaySection({ followUps, selectedDay, now }) {
  const isToday = isSameDay(selectedDay, now);
  const [dayFollowUps] = groupFollowUpsByDay(followUps, [selectedDay]);
  const listedFollowUps = sortByDueAt(dayFollowUps).filter(
    followUp => !(isToday && isFollowUpOverdue(followUp, now)),
  );
  const openFollowUps = listedFollowUps.filter(({ state }) => state === 'scheduled');
  const doneFollowUps = listedFollowUps.filter(({ state }) => state === 'done');
  const rows = [...openFollowUps, ...doneFollowUps].map(followUp =>
    buildFollowUpRow('day', followUp),
  );
  const emptyRow = { key: 'emptyDay', type: 'emptyDay', hasOverdue: dayFollowUps.length > 0 };
  return [
    { key: 'day', type: 'dayHeader', count: openFollowUps.length },
    ...(rows.length > 0 ? rows : [emptyRow]),
  ];
}

/** Flattens the sections Overdue, the selected day and Suggested into the rows of one list. */
export function buildAgendaRows({
  followUps,
  overdueFollowUps,
  suggestions,
  selectedDay,
  expandedSections,
  now,
}) {
  return [
    ...buildCollapsibleSection({
      section: 'overdue',
      items: overdueFollowUps,
      previewCount: getOverduePreviewCount({ overdueFollowUps, selectedDay, now }),
      expandedSections,
      buildRow: followUp => buildFollowUpRow('overdue', followUp),
    }),
    ...buildDaySection({ followUps, selectedDay, now }),
    ...buildCollapsibleSection({
      section: 'suggested',
      items: suggestions,
      previewCount: SUGGESTION_PREVIEW_COUNT,
      expandedSections,
      buildRow: suggestion => ({
        key: `suggested/${suggestion.lead.id}`,
        type: 'suggestion',
        suggestion,
      }),
    }),
  ];
}
