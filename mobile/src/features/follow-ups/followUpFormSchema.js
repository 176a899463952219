import { followUpSchema } from '@leadlark/domain/schemas/recordSchemas';

/**
 * Only forms require a future time: the outbox accepts a past one, because an item can arrive late.
 * context.originalDueAt stays valid, so that the note of an overdue follow-up can be edited.
 */
export const futureDueAtField = followUpSchema.fields.dueAt.test({
  name: 'isFuture',
  message: 'This time has already passed. Choose a later one.',
  skipAbsent: true,
  test: (dueAt, { options }) =>
    dueAt === options.context?.originalDueAt || dueAt > new Date().toISOString(),
});

export const followUpFormSchema = followUpSchema
  .pick(['type', 'note'])
  .shape({ dueAt: futureDueAtField });
