import { buildLead } from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';

const LEADS = [
  buildLead({ name: 'Asha Verma', value: '250000.00' }),
  buildLead({ name: 'Bo Lin', value: '50000.00' }),
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T06:30:00.000Z') });
});

test('applies the search of the list to the column totals', async () => {
  await renderApp({ records: { lead: LEADS } });
  await fillField('Search leads', 'asha');

  await pressButton('Show board');

  expect(screen.getByRole('heading', { name: 'New, 1 lead, ₹2.5 L' })).toBeOnTheScreen();
});

test('moves a card to Lost after asking for a reason', async () => {
  await renderApp({ records: { lead: LEADS } });
  await pressButton('Show board');

  await pressButton('Move Bo Lin');
  await pressControl('radio', 'Lost');
  await pressButton('Mark as lost');

  expect(screen.getByRole('heading', { name: 'Lost, 1 lead, ₹50,000' })).toBeOnTheScreen();
});
