import { parseDeepLink } from './useDeepLinks.js';

test('reads the lead and the organization from a link', () => {
  expect(parseDeepLink('leadlark://leads/lead-1?orgId=org-1')).toEqual({
    name: 'LeadDetail',
    params: { leadId: 'lead-1' },
    orgId: 'org-1',
  });
});

test.each([null, 'https://example.com/leads/1', 'leadlark://unknown', 'leadlark://leads/%E0%A4%A'])(
  'ignores the link %s',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
