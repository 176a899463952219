import { getInitials } from './initials.js';

test.each([
  ['asha verma', 'AV'],
  ['  Asha  ', 'A'],
  ['Asha Kumari Verma', 'AV'],
  ['Asha (Pune)', 'AP'],
  ['Émile Zola', 'ÉZ'],
  ['प्रिया शर्मा', 'पश'],
  ['🌞 Asha Verma 🙏', 'AV'],
  ['👩🏽‍🔧', '👩🏽‍🔧'],
  ['🇮🇳🌞', '🇮🇳'],
  ['+91 98000 00001', ''],
  ['', ''],
])('getInitials(%j) returns %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
