import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parsePastedLead } from './parsePastedLead.js';

const EMPTY_LEAD = { name: '', phone: '', email: '', notes: '' };

function defineCases(cases) {
  for (const { title, lines, expected } of cases) {
    test(title, () => {
      assert.deepEqual(parsePastedLead(lines.join('\n'), 'IN'), { ...EMPTY_LEAD, ...expected });
    });
  }
}

describe('WhatsApp messages', () => {
  defineCases([
    {
      title: 'reads a forwarded message with bold labels and emoji',
      lines: ['Forwarded', '👤 *Name:* Meera Rao', '📞 *Mob No.:* 098000 00001', '📍 Baner, Pune'],
      expected: { name: 'Meera Rao', phone: '+919800000001', notes: '📍 Baner, Pune' },
    },
    {
      title: 'keeps a sentence whole in the notes',
      lines: ['Hi, this is Dr. Meera Rao. Please call me on 98000-00001 after 6 pm.'],
      expected: {
        name: 'Dr. Meera Rao',
        phone: '+919800000001',
        notes: 'Hi, this is Dr. Meera Rao. Please call me on 98000-00001 after 6 pm.',
      },
    },
    {
      title: 'takes the number of an unsaved sender from copied messages',
      lines: [
        '[13/04, 10:15\u202Fam] \u202A+91\u00A098000\u00A000001\u202C: Hello',
        '[13/04, 10:16\u202Fam] \u202A+91\u00A098000\u00A000001\u202C: my name is meera and i need 3 kW',
      ],
      expected: {
        name: 'meera',
        phone: '+919800000001',
        notes: 'Hello\nmy name is meera and i need 3 kW',
      },
    },
    {
      title: 'takes the name of a saved sender',
      lines: ['13/04/26, 12:05 am - Meera Rao: Roof size: 400 sq ft'],
      expected: { name: 'Meera Rao', notes: 'Roof size: 400 sq ft' },
    },
    {
      title: 'prefers the person in the message to the colleague who sent it',
      lines: ['[10:15, 13/04/2026] +91 98000 00009: Name - Meera Rao', 'Contact - 9800000001'],
      expected: { name: 'Meera Rao', phone: '+919800000001' },
    },
    {
      title: 'prefers the name beside the number to the sender',
      lines: ['[13/04/26, 9:00:00 AM] Ravi Kumar: Meera Rao 9800000001'],
      expected: { name: 'Meera Rao', phone: '+919800000001' },
    },
    {
      title: 'reads a name, a number and a request on one line',
      lines: ['meera rao 9800000001 wants 3 kW'],
      expected: {
        name: 'meera rao',
        phone: '+919800000001',
        notes: 'meera rao 9800000001 wants 3 kW',
      },
    },
    {
      title: 'reads a titled name before the number',
      lines: ['Ref: Mr. Suresh Patil 98000 00001, wants 5 kW'],
      expected: {
        name: 'Mr. Suresh Patil',
        phone: '+919800000001',
        notes: 'Ref: Mr. Suresh Patil 98000 00001, wants 5 kW',
      },
    },
    {
      title: 'prefers a capitalized name to the heading above it',
      lines: ['Rooftop solar', 'Rakesh Jain', '9800000001'],
      expected: { name: 'Rakesh Jain', phone: '+919800000001', notes: 'Rooftop solar' },
    },
    {
      title: 'reads Hindi labels and Devanagari digits',
      lines: ['नाम: आशा वर्मा', 'मोबाइल: ९८००० ००००१', 'छत पर सोलर चाहिए'],
      expected: { name: 'आशा वर्मा', phone: '+919800000001', notes: 'छत पर सोलर चाहिए' },
    },
    {
      title: 'accepts the retired Mexican mobile prefix',
      lines: ['Renée D’Souza', '+52 1 55 5000 0001'],
      expected: { name: 'Renée D’Souza', phone: '+525550000001' },
    },
  ]);
});

describe('portal alerts', () => {
  defineCases([
    {
      title: "ignores the portal's own address, helpline and listing id",
      lines: [
        'From: HomePortal <noreply@portal.example.com>',
        'Property ID: 9800000077',
        "Sender's Name: Meera Rao (Individual)",
        'Mobile: +91-9800000001',
        'Email ID: meera.rao@example.com',
        'Helpline: 1800 419 9099',
      ],
      expected: {
        name: 'Meera Rao',
        phone: '+919800000001',
        email: 'meera.rao@example.com',
        notes: [
          'From: HomePortal <noreply@portal.example.com>',
          'Property ID: 9800000077',
          "Sender's Name: Meera Rao (Individual)",
          'Helpline: 1800 419 9099',
        ].join('\n'),
      },
    },
    {
      title: 'reads comma-separated fields',
      lines: ['Name: Rao & Sons, Phone: 9800000001, Email: rao@example.com, Budget: 2,50,000'],
      expected: {
        name: 'Rao & Sons',
        phone: '+919800000001',
        email: 'rao@example.com',
        notes: 'Budget: 2,50,000',
      },
    },
    {
      title: 'reads fields that only spaces separate',
      lines: ['Name:Meera Rao Mobile:9800000001 Email:meera@example.com'],
      expected: { name: 'Meera Rao', phone: '+919800000001', email: 'meera@example.com' },
    },
    {
      title: 'reads a copied table',
      lines: ['Name', 'Meera Rao', 'Mobile\t9800000001'],
      expected: { name: 'Meera Rao', phone: '+919800000001' },
    },
    {
      title: 'reads a one-sentence SMS alert',
      lines: ['Ref 9800000077: Meera Rao is interested in your 2 BHK. Call 919800000001'],
      expected: {
        name: 'Meera Rao',
        phone: '+919800000001',
        notes: 'Ref 9800000077: Meera Rao is interested in your 2 BHK. Call 919800000001',
      },
    },
    {
      title: 'reads the field names of a lead advertisement',
      lines: ['full_name: Meera Rao', 'phone_number: +919800000001', 'monthly_bill: 4000'],
      expected: { name: 'Meera Rao', phone: '+919800000001', notes: 'monthly_bill: 4000' },
    },
  ]);
});

describe('signatures', () => {
  defineCases([
    {
      title: 'reads the name after a sign-off and prefers the mobile number',
      lines: [
        'Dear Sir,',
        'Kindly send a quote.',
        '',
        'Thanks & Regards,',
        'K. S. Iyer',
        'Purchase Manager | Iyer Textiles',
        'Office: 020 2567 0001 | M: +91 98000 00001 | E: ks.iyer@example.com',
      ],
      expected: {
        name: 'K. S. Iyer',
        phone: '+919800000001',
        email: 'ks.iyer@example.com',
        notes:
          'Dear Sir,\nKindly send a quote.\nThanks & Regards,\nPurchase Manager\nIyer Textiles\nOffice: 020 2567 0001',
      },
    },
    {
      title: "reads an email's From header",
      lines: ['---------- Forwarded message ---------\r', 'From: Meera Rao <meera@example.com>\r'],
      expected: { name: 'Meera Rao', email: 'meera@example.com' },
    },
    {
      title: 'keeps a second number in the notes',
      lines: ['Meera Rao', 'Phone: 9800000001, 9800000002'],
      expected: {
        name: 'Meera Rao',
        phone: '+919800000001',
        notes: 'Phone: 9800000001, 9800000002',
      },
    },
  ]);
});

describe('text without a lead', () => {
  defineCases([
    {
      title: 'takes no greeting for a name',
      lines: ['Good morning', 'I am Interested'],
      expected: { notes: 'Good morning\nI am Interested' },
    },
    {
      title: 'takes no date, amount or postal code for a number',
      lines: ['Visit on 13/04/2026, quote ₹2,50,000, Pune 411045'],
      expected: { notes: 'Visit on 13/04/2026, quote ₹2,50,000, Pune 411045' },
    },
    {
      title: 'keeps an invalid number in the notes',
      lines: ['Mobile: 98000001'],
      expected: { notes: 'Mobile: 98000001' },
    },
    { title: 'returns empty values for white space', lines: [' ', ''], expected: {} },
  ]);
});
