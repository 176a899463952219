import { booleanField, idField } from '@leadlark/domain/schemas/fields';
import { array, object, string } from 'yup';
import {
  changeNotificationSettings,
  getNotificationSettings,
} from '../services/notificationSettingsService.js';
import {
  acknowledgeMessages,
  MAX_INBOX_PAGE_SIZE,
  readInbox,
  registerPushToken,
  unregisterPushToken,
} from '../services/pushService.js';
import { timeZoneField } from './timeZoneField.js';
import { validateInput } from './validateInput.js';

const tokenSchema = object({
  token: string()
    .required()
    .matches(/^[\w:-]{16,255}$/, 'must have 16 to 255 letters, digits, "_", ":" or "-"'),
});

const acknowledgementSchema = tokenSchema.shape({
  messageIds: array(idField.required()).required().max(MAX_INBOX_PAGE_SIZE),
});

const settingsSchema = object({
  timeZone: timeZoneField,
  summaryTime: string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'must have the format HH:mm'),
  dailySummaryEnabled: booleanField,
  assignmentAlertsEnabled: booleanField,
  assignmentEmailsEnabled: booleanField,
});

export function createPushController(dependencies) {
  return {
    async registerToken({ body, user, sessionId }, response) {
      const { token } = validateInput(tokenSchema, body);
      await registerPushToken(dependencies, { userId: user.id, sessionId, token });
      response.status(204).end();
    },

    async unregisterToken({ params, user }, response) {
      const { token } = validateInput(tokenSchema, params);
      await unregisterPushToken(dependencies, { userId: user.id, token });
      response.status(204).end();
    },

    async readInbox({ params, user }, response) {
      const { token } = validateInput(tokenSchema, params);
      response.json({ messages: await readInbox(dependencies, { userId: user.id, token }) });
    },

    async acknowledgeMessages({ params, body, user }, response) {
      const { token, messageIds } = validateInput(acknowledgementSchema, { ...body, ...params });
      await acknowledgeMessages(dependencies, { userId: user.id, token, messageIds });
      response.status(204).end();
    },

    async getSettings({ user }, response) {
      response.json({ settings: await getNotificationSettings(dependencies, user.id) });
    },

    async changeSettings({ body, user }, response) {
      const changes = validateInput(settingsSchema, body);
      response.json({ settings: await changeNotificationSettings(dependencies, user.id, changes) });
    },
  };
}
