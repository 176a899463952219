import {
  AGENT_ID,
  buildCategory,
  buildLead,
  buildMembership,
  buildTag,
  buildTemplate,
  MANAGER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { motion } from '../../../design-system/tokens/motion.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { listDeviceLeadNames } from '../../../testing/leadActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';
import {
  selectCategories,
  selectOrganization,
  selectTemplates,
} from '../../organizations/organizationSelectors.js';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('Settings', () => {
  const route = { name: ROUTES.settings };

  test("hides the managers' rows from an agent", async () => {
    await renderApp({ route, userId: AGENT_ID });

    await screen.findByText('Export');
    expect(screen.queryAllByText(/^(Team|Categories|Website form|Duplicates)$/)).toHaveLength(0);
  });

  test('offers a solo user an invitation instead of Team', async () => {
    await renderApp({ route, records: { membership: [buildMembership()] } });

    expect(await screen.findByText('Invite a teammate')).toBeOnTheScreen();
    expect(screen.queryByText('Team')).toBeNull();
  });

  test("opens the server's privacy policy", async () => {
    const { controls } = await renderApp({ route });

    await pressControl('link', 'Privacy policy');

    expect(controls.getOpenedUrls()).toEqual(['https://leadlark.test/privacy']);
  });
});

describe('Categories and Tags', () => {
  test('adds a category with its colour', async () => {
    const device = await renderApp({ route: { name: ROUTES.categories } });
    await pressButton('Add category');
    await fillField('Category name', 'Farm pumps');
    await pressControl('radio', 'Green');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Farm pumps' });
    expect(device.select(selectCategories)).toMatchObject([{ name: 'Farm pumps', color: 'green' }]);
  });

  test('deletes a category and keeps its leads', async () => {
    const category = buildCategory({ name: 'Residential' });
    const lead = buildLead({ name: 'Asha Verma', categoryId: category.id });
    const records = { category: [category], lead: [lead] };
    const device = await renderApp({ route: { name: ROUTES.categories }, records });
    await pressButton('Residential');
    await pressButton('Delete category');

    await pressButton('Delete');

    await screen.findByText('No categories yet');
    expect(listDeviceLeadNames(device)).toEqual(['Asha Verma']);
  });

  describe.each([
    ['category', ROUTES.categories, 'Category name'],
    ['tag', ROUTES.tags, 'Tag name'],
  ])('the form of a new %s', (entity, routeName, fieldLabel) => {
    async function reopenFormAfter(buttonName) {
      await renderApp({ route: { name: routeName } });
      await pressButton(`Add ${entity}`);
      await fillField(fieldLabel, 'Subsidy');
      await pressButton(buttonName);
      await act(() => jest.advanceTimersByTimeAsync(motion.durationMs.slow));
      await pressButton(`Add ${entity}`);
      return screen.findByLabelText(fieldLabel);
    }

    test('keeps the typed name after it is dismissed', async () => {
      expect(await reopenFormAfter('Close')).toHaveDisplayValue('Subsidy');
    });

    test('is empty again after a save', async () => {
      expect(await reopenFormAfter('Save')).toHaveDisplayValue('');
    });
  });

  test('refuses a tag name that differs from another only in case', async () => {
    const records = { tag: [buildTag({ name: 'Rooftop' })] };
    await renderApp({ route: { name: ROUTES.tags }, records });
    await pressButton('Add tag');
    await fillField('Tag name', ' ROOFTOP ');

    await pressButton('Save');

    expect(await screen.findByText('That name is already in use.')).toBeOnTheScreen();
  });
});

describe('Template form', () => {
  const template = buildTemplate({ title: 'Greeting', body: 'Hi {name}' });
  const appOptions = {
    route: { name: ROUTES.templateForm, params: { templateId: template.id } },
    records: { template: [template] },
  };

  test('previews a placeholder that its chip inserted', async () => {
    await renderApp(appOptions);
    await fillField('Message', 'Hi {first_name}, this is');

    await pressButton('My name');

    expect(screen.getByText('Hi Priya, this is Olivia Owner')).toBeOnTheScreen();
  });

  test('reports an unknown placeholder', async () => {
    await renderApp(appOptions);

    await fillField('Message', 'Hi {nmae}');

    expect(screen.getByText(/\{nmae\} is not a placeholder/)).toBeOnTheScreen();
  });

  test('lets a manager go back after a demotion with edited text', async () => {
    const device = await renderApp({ ...appOptions, userId: MANAGER_ID });
    await fillField('Message', 'Hello again');
    const manager = device.server
      .getRecords('membership')
      .find(({ userId }) => userId === MANAGER_ID);
    device.server.seedRecords({ membership: [{ ...manager, role: 'agent' }] });
    await act(() => device.sync());
    await screen.findByText('Not available');

    await pressButton('Back');

    expect(screen.queryByText('Not available')).toBeNull();
  });

  test('offers an agent no deletion', async () => {
    await renderApp({ ...appOptions, userId: AGENT_ID });

    expect(screen.queryByRole('button', { name: 'Delete template' })).toBeNull();
  });

  test('keeps the edited text when a colleague has deleted the template', async () => {
    const device = await renderApp(appOptions);
    await fillField('Message', 'Hello again');
    device.server.seedRecords({ template: [{ ...template, deleted: true }] });
    await act(() => device.sync());

    await pressButton('Save');

    await screen.findByText('Template saved');
    expect(device.select(selectTemplates)).toMatchObject([{ body: 'Hello again' }]);
  });
});

test('changes the default country, found by its calling code', async () => {
  const device = await renderApp({ route: { name: ROUTES.organizationSettings } });
  await pressButton('Default country code');
  await fillField('Search by country or code', '+971');
  await pressControl('radio', 'United Arab Emirates (+971)');

  await pressButton('Save');

  await screen.findByText('Organization updated');
  expect(device.select(selectOrganization).defaultCountry).toBe('AE');
});
