import { groupRecords } from '@leadlark/domain/grouping';
import { canViewLead } from '@leadlark/domain/permissions';
import { getEarlierTimestamp } from '@leadlark/domain/timestamps';
import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../apiError.js';
import { selectUnloggedMessages } from '../imports/loggedMessages.js';
import { findOrganizationById } from '../repositories/organizationRepository.js';
import { listLeadChildren, listRecordsByIds } from '../repositories/recordReadRepository.js';
import { runMemberWrite } from './membershipWrites.js';
import { createEditor } from './serverEdits.js';
import { loadWorkingSet, persistWorkingSet } from './workingSetService.js';

const PREVIEW_MESSAGE_COUNT = 5;
const MAX_CLOCK_SKEW_MINUTES = 10;

async function assertLeadAccess(database, actor, leadId) {
  const [lead] = await listRecordsByIds(database, {
    orgId: actor.orgId,
    entity: 'lead',
    ids: [leadId],
  });
  if (!lead || lead.deleted || !canViewLead(actor, lead)) {
    throw new ApiError(404, 'lead_not_found', `Lead ${leadId} does not exist in the user's scope`);
  }
}

async function readChat({ pool, parseFile }, actor, { leadId, content, options }) {
  await assertLeadAccess(pool, actor, leadId);
  const organization = await findOrganizationById(pool, actor.orgId);
  return parseFile('readWhatsAppChat', content, {
    country: organization.defaultCountry,
    timeZone: options.timeZone ?? organization.timeZone,
    dateOrder: options.dateOrder,
  });
}

function listSenders(messages) {
  const messagesBySender = groupRecords(messages, message => message.sender);
  return Array.from(messagesBySender, ([name, group]) => ({ name, messageCount: group.length }));
}

/** Returns the messages between the user and the lead, without a group's other participants. */
function selectConversation(messages, { ownSender, leadSender }) {
  const senders = listSenders(messages).map(sender => sender.name);
  const otherSenders = senders.filter(sender => sender !== ownSender);
  if (ownSender !== null && !senders.includes(ownSender)) {
    throw new ApiError(422, 'sender_not_found', 'options.ownSender sent no message in this chat');
  }
  if (otherSenders.length > 1 && !otherSenders.includes(leadSender)) {
    const message = `options.leadSender must be one of the ${otherSenders.length} other senders`;
    throw new ApiError(422, 'lead_sender_required', message);
  }
  const incomingSender = otherSenders.length > 1 ? leadSender : otherSenders[0];
  return messages
    .filter(({ sender }) => sender === ownSender || sender === incomingSender)
    .map(({ sender, body, at }) => ({ direction: sender === ownSender ? 'out' : 'in', body, at }));
}

function assertNoFutureMessage(messages) {
  const latestValidTime = addMinutes(new Date(), MAX_CLOCK_SKEW_MINUTES).toISOString();
  const futureMessage = messages.find(message => message.at > latestValidTime);
  if (futureMessage) {
    const message = `message time ${futureMessage.at} is in the future; check dateOrder and timeZone`;
    throw new ApiError(422, 'chat_has_future_messages', message);
  }
}

export async function previewChat(dependencies, actor, input) {
  const { messages, ...summary } = await readChat(dependencies, actor, input);
  return {
    ...summary,
    senders: listSenders(messages),
    messageCount: messages.length,
    firstMessageAt: messages[0].at,
    lastMessageAt: messages.at(-1).at,
    lastMessages: messages.slice(-PREVIEW_MESSAGE_COUNT),
  };
}

export async function importChat(dependencies, membership, input) {
  const { leadId, options } = input;
  const chat = await readChat(dependencies, membership, input);
  const messages = selectConversation(chat.messages, options);
  assertNoFutureMessage(messages);

  return runMemberWrite(dependencies, membership, async (write, actor) => {
    const { client, orgId, now } = write;
    await assertLeadAccess(client, actor, leadId);
    const loggedMessages = await listLeadChildren(client, {
      orgId,
      entity: 'message',
      leadIds: [leadId],
    });
    const newMessages = selectUnloggedMessages(
      messages,
      loggedMessages.filter(message => message.channel === 'whatsapp'),
    );

    const items = [{ entity: 'lead', payload: { id: leadId } }];
    const workingSet = await loadWorkingSet(write, { userId: actor.userId, items });
    const applyEdit = createEditor(write, workingSet, actor);
    for (const message of newMessages) {
      const at = getEarlierTimestamp(message.at, now);
      applyEdit({ entity: 'message', payload: { ...message, leadId, channel: 'whatsapp', at } });
    }
    await persistWorkingSet(dependencies, write, workingSet);
    return {
      importedCount: newMessages.length,
      skippedCount: messages.length - newMessages.length,
    };
  });
}
