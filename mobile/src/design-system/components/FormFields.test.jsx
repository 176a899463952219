import { yupResolver } from '@hookform/resolvers/yup';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { renderWithDesignSystem } from '../testing/renderWithDesignSystem.jsx';
import { Button } from './Button.jsx';
import { FormChipGroup, FormDateTimeField, FormSelectField, FormTextField } from './FormFields.jsx';

jest.useFakeTimers();

const SCHEMA = object({ name: string().required('Enter a name') });
// dueAt is 10:00 in the test time zone, Asia/Kolkata.
const DEFAULT_VALUES = {
  name: 'Asha',
  password: '',
  priority: null,
  source: null,
  dueAt: '2027-01-08T04:30:00.000Z',
};

function ExampleForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: yupResolver(SCHEMA),
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField control={control} name="password" label="Password" secureTextEntry />
      <FormChipGroup
        control={control}
        name="priority"
        label="Priority"
        options={[{ value: 'hot', label: 'Hot' }]}
      />
      <FormSelectField
        control={control}
        name="source"
        label="Source"
        options={[{ value: 'walk_in', label: 'Walk-in' }]}
      />
      <FormDateTimeField control={control} name="dueAt" label="Due" />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

function renderForm() {
  const onSubmit = jest.fn();
  const controls = renderWithDesignSystem(<ExampleForm onSubmit={onSubmit} />);
  return { onSubmit, controls };
}

function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }));
}

test('submits typed text', async () => {
  const { onSubmit } = renderForm();
  await userEvent.type(screen.getByLabelText('Name'), ' Rao');

  await pressControl('button', 'Save');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ name: 'Asha Rao' }));
});

test("shows a field's validation error", async () => {
  renderForm();
  await userEvent.clear(screen.getByLabelText('Name'));

  await pressControl('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});

test('reveals a password on request', async () => {
  renderForm();

  await pressControl('button', 'Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('submits the chosen chip', async () => {
  const { onSubmit } = renderForm();
  await pressControl('radio', 'Hot');

  await pressControl('button', 'Save');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ priority: 'hot' }));
});

test('shows the option chosen in the sheet', async () => {
  renderForm();
  await pressControl('button', 'Source');

  await pressControl('radio', 'Walk-in');

  expect(screen.getByRole('button', { name: 'Source' })).toHaveTextContent('Walk-in');
});

test.each([
  ['date', '2027-02-01T04:30:00.000Z'],
  ['time', '2027-01-08T12:15:00.000Z'],
])('the %s picker changes only its part of the value', async (partName, expectedDueAt) => {
  const { onSubmit, controls } = renderForm();
  await pressControl('button', `Due, ${partName}`);
  await act(async () => controls.confirmDateTimePicker(new Date('2027-02-01T12:15:42.000Z')));

  await pressControl('button', 'Save');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ dueAt: expectedDueAt }));
});
