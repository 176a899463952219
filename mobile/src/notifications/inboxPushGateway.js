import { v4 as createUuid } from 'uuid';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { createTaskQueue } from './taskQueue.js';

const TOKEN_KEY = 'pushToken';
const INBOX_PAGE_SIZE = 100;
const INBOX_EVENT_NAMES = ['connect', 'push:available'];

/** The production PushGateway, which reads the server's inbox as docs/api/push.md describes. */
export function createInboxPushGateway({ apiClient, deviceStore, notificationEvents, realtime }) {
  const enqueueTask = createTaskQueue();
  let registeredToken = null;
  let messageHandler = null;
  let abortController = new AbortController();

  async function sendRequest(method, path, data) {
    const { signal } = abortController;
    return (await apiClient.request({ method, url: `/push-tokens${path}`, data, signal })).data;
  }

  async function registerToken() {
    if (registeredToken === null) {
      const token = await deviceStore.updateValue(TOKEN_KEY, stored => stored ?? createUuid());
      await sendRequest('post', '', { token });
      registeredToken = token;
    }
    return registeredToken;
  }

  async function deleteToken() {
    registeredToken = null;
    abortController = new AbortController();
    const token = await deviceStore.readValue(TOKEN_KEY);
    if (token) {
      // A 401 means that the session has ended, which has removed the token already.
      const validateStatus = status => status === 204 || status === 401;
      await apiClient.delete(`/push-tokens/${token}`, { validateStatus });
    }
  }

  async function readMessages() {
    const path = `/${registeredToken}/messages`;
    try {
      return (await sendRequest('get', path)).messages;
    } catch (error) {
      if (error.code !== 'push_token_not_found') {
        throw error;
      }
      await sendRequest('post', '', { token: registeredToken });
      return (await sendRequest('get', path)).messages;
    }
  }

  async function deliverMessages() {
    let hasMore = registeredToken !== null;
    while (hasMore) {
      const messageIds = [];
      for (const message of await readMessages()) {
        if (!abortController.signal.aborted && (await messageHandler?.(message))) {
          messageIds.push(message.id);
        }
      }
      if (messageIds.length > 0) {
        await sendRequest('post', `/${registeredToken}/acknowledgements`, { messageIds });
      }
      hasMore = messageIds.length === INBOX_PAGE_SIZE;
    }
  }

  const fetchMessages = () => enqueueTask(deliverMessages);

  return {
    register: () => enqueueTask(registerToken),
    fetchMessages,

    /** Also abandons a read in progress, whose messages belong to the user who is leaving. */
    unregister() {
      abortController.abort();
      return enqueueTask(deleteToken);
    },

    /** Takes one handler. A message is acknowledged once handler(message) resolves to true. */
    onMessage(handler) {
      messageHandler = handler;
      const unsubscribeFunctions = INBOX_EVENT_NAMES.map(eventName =>
        realtime.subscribe(eventName, () => fetchMessages().catch(logUnexpectedError)),
      );
      return () => {
        messageHandler = null;
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      };
    },

    /** Calls handler({ id, kind, data }) when the user taps the notification of a message. */
    onOpen(handler) {
      return notificationEvents.subscribe(async ({ data }) => {
        if (data.messageId) {
          await handler({ id: data.messageId, kind: data.kind, data });
        }
      });
    },
  };
}
