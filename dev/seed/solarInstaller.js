export const SOLAR_INSTALLER = {
  name: 'Suryodaya Solar',
  leadCount: 147,
  duplicateCount: 3,
  firstContactIndex: 0,
  tags: [
    'Subsidy',
    'Needs loan',
    'Battery backup',
    'Net metering',
    'Expo enquiry',
    'Weekends only',
  ],
  // `weight` is a category's relative share of the leads.
  categories: [
    {
      name: 'Residential',
      color: 'violet',
      weight: 6,
      valueRange: [160_000, 420_000],
      notes: [
        'Bungalow in Baner with an open terrace. Monthly bill is about ₹4,500.',
        'Row house in Wakad. Wants 3 kW now and room to expand.',
        'Lives in Kothrud. The water tank shades part of the roof after 3 pm.',
        'Buying an electric car soon, so size for 5 kW.',
      ],
    },
    {
      name: 'Commercial',
      color: 'blue',
      weight: 2,
      valueRange: [600_000, 1_800_000],
      notes: [
        'Workshop in Bhosari with a metal roof. Sanctioned load is 40 kW.',
        'Runs a clinic in Aundh and needs backup for the lab.',
      ],
    },
    {
      name: 'Housing society',
      color: 'cyan',
      weight: 1,
      valueRange: [800_000, 2_200_000],
      notes: ['Secretary of a 64-flat society in Hadapsar. Wants to cover the lifts and pumps.'],
    },
    {
      name: 'Farm pump',
      color: 'green',
      weight: 1,
      valueRange: [220_000, 380_000],
      notes: ['Five acres near Saswad with a 5 HP borewell pump. Prefers Marathi.'],
    },
  ],
  lostReasons: ['Price too high', 'Chose a competitor', 'No response', 'Roof not suitable'],
  firstMessage:
    'Hi {first_name}, this is {my_name} from {organization}. Could you send a photo of your latest electricity bill?',
  callNotes: [
    'Explained the subsidy and the payback period.',
    'Will discuss it with the family this week.',
    'Comparing us with two other installers.',
    '',
  ],
  checkInNotes: [
    'Ask if they have decided',
    'Share photos of a nearby installation',
    'Explain the loan options',
  ],
  // Each step is the follow-up and the conversation that lead to its status.
  steps: [
    {
      status: 'qualified',
      followUp: { type: 'call', note: 'Go through the electricity bill' },
      incomingMessages: [
        'Sent the bill. It is much higher in summer.',
        'बिल भेज दिया है। सब्सिडी कितनी मिलेगी?',
        'Here it is. How much roof space do you need?',
      ],
      outgoingMessage:
        'Thanks, {first_name}. Solar can cover most of that. Shall we book a free site survey?',
    },
    {
      status: 'proposal',
      followUp: { type: 'meeting', note: 'Site survey' },
      incomingMessages: [
        'Thanks for coming over. When can I expect the quote?',
        'Please quote with and without a battery.',
      ],
      outgoingMessage:
        'Hi {first_name}, your quote is ready. It includes installation, net metering and five years of service.',
    },
    {
      status: 'converted',
      followUp: { type: 'whatsapp', note: 'Follow up on the quote' },
      incomingMessages: [
        'We are going ahead. Advance paid just now 👍',
        'Approved. Can you start next week?',
      ],
      outgoingMessage:
        'Thank you for choosing {organization}, {first_name}! I will confirm the installation date tomorrow.',
    },
  ],
};
