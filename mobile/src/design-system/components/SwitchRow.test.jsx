import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow.jsx';

jest.useFakeTimers();

test('reports the opposite value when the row is pressed', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Daily summary" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Daily summary', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
