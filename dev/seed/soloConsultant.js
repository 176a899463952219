export const SOLO_CONSULTANT = {
  name: 'Nair Tax Advisory',
  leadCount: 24,
  duplicateCount: 0,
  firstContactIndex: 200,
  tags: ['Startup', 'NRI', 'Retainer'],
  categories: [
    {
      name: 'Tax filing',
      color: 'violet',
      weight: 3,
      valueRange: [5_000, 25_000],
      notes: ['Salaried, with capital gains from shares.', 'Sold a flat this year.'],
    },
    {
      name: 'GST',
      color: 'amber',
      weight: 2,
      valueRange: [20_000, 90_000],
      notes: ['Runs an online store and is two returns behind.'],
    },
    {
      name: 'Company setup',
      color: 'green',
      weight: 1,
      valueRange: [30_000, 60_000],
      notes: ['Two founders, undecided between an LLP and a private limited company.'],
    },
  ],
  lostReasons: ['Price too high', 'Stayed with their accountant', 'No response'],
  firstMessage:
    'Hi {first_name}, this is {my_name}. Thanks for getting in touch. What do you need help with?',
  callNotes: ['Explained how I work and the fees.', 'Needs this done before the deadline.', ''],
  checkInNotes: ['Ask for the missing documents', 'Remind them of the deadline'],
  steps: [
    {
      status: 'qualified',
      followUp: { type: 'call', note: 'Introductory call' },
      incomingMessages: ['I have emailed last year’s return and my statements.'],
      outgoingMessage: 'Got them, {first_name}. Shall we meet to go through the details?',
    },
    {
      status: 'proposal',
      followUp: { type: 'meeting', note: 'Review the documents' },
      incomingMessages: ['That was helpful. What would the total fee be?'],
      outgoingMessage: 'Hi {first_name}, I have sent the engagement letter with a fixed fee.',
    },
    {
      status: 'converted',
      followUp: { type: 'whatsapp', note: 'Follow up on the engagement letter' },
      incomingMessages: ['Signed and sent. Please go ahead.'],
      outgoingMessage: 'Thank you, {first_name}. I will start today.',
    },
  ],
};
