import { groupRecords } from '@leadlark/domain/grouping';
import { compareTimestamps } from '@leadlark/domain/timestamps';

const MINUTE_MS = 60_000;
const MIN_DISTINCTIVE_BODY_LENGTH = 20;

/**
 * Returns the time differences within which a logged message matches, closest first: an earlier
 * import (Android exports omit seconds), then a "Sent?" answer, then a reply pasted in hours later.
 * The last applies only to long texts, because people repeat "ok" many times a day.
 */
function getTolerances(body) {
  const tolerances = [MINUTE_MS - 1, 15 * MINUTE_MS];
  return body.length >= MIN_DISTINCTIVE_BODY_LENGTH
    ? [...tolerances, 24 * 60 * MINUTE_MS]
    : tolerances;
}

/** Returns a Map from direction and body to those messages, oldest first. */
function groupByContent(messages) {
  return groupRecords(
    messages.toSorted((first, second) => compareTimestamps(first.at, second.at)),
    message => `${message.direction}:${message.body.replace(/[\s\p{Cf}]+/gu, '')}`,
  );
}

/** Pairs the two sorted lists one to one within toleranceMs, and returns the unpaired messages. */
function removePairs({ chat, logged }, toleranceMs) {
  const unpaired = { chat: [], logged: [] };
  let loggedIndex = 0;
  for (const message of chat) {
    const getDifference = () => Date.parse(logged[loggedIndex].at) - Date.parse(message.at);
    while (loggedIndex < logged.length && getDifference() < -toleranceMs) {
      unpaired.logged.push(logged[loggedIndex]);
      loggedIndex += 1;
    }
    if (loggedIndex < logged.length && getDifference() <= toleranceMs) {
      loggedIndex += 1;
    } else {
      unpaired.chat.push(message);
    }
  }
  return { chat: unpaired.chat, logged: [...unpaired.logged, ...logged.slice(loggedIndex)] };
}

/** Returns the chat messages that no logged message accounts for, in their original order. */
export function selectUnloggedMessages(chatMessages, loggedMessages) {
  const loggedGroups = groupByContent(loggedMessages);
  const unloggedMessages = new Set();
  for (const [key, chat] of groupByContent(chatMessages)) {
    let unpaired = { chat, logged: loggedGroups.get(key) ?? [] };
    for (const toleranceMs of getTolerances(chat[0].body)) {
      unpaired = removePairs(unpaired, toleranceMs);
    }
    unpaired.chat.forEach(message => unloggedMessages.add(message));
  }
  return chatMessages.filter(message => unloggedMessages.has(message));
}
