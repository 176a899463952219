import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { BottomSheet } from './components/BottomSheet.jsx';
import { renderWithDesignSystem } from './testing/renderWithDesignSystem.jsx';
import { showToast } from './toast.js';

jest.useFakeTimers();

function renderToast(options) {
  renderWithDesignSystem(<View />);
  act(() => showToast({ message: 'Lead saved', ...options }));
}

test('shows the message', () => {
  renderToast();

  expect(screen.getByRole('status')).toHaveTextContent('Lead saved');
});

test('hides after three seconds', () => {
  renderToast();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Lead saved')).toBeNull();
});

test('stays longer when it has an action', () => {
  renderToast({ action: { label: 'Undo', onPress: jest.fn() } });

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('runs the action once on a double tap', () => {
  const onPress = jest.fn();
  renderToast({ action: { label: 'Undo', onPress } });
  const button = screen.getByRole('button', { name: 'Undo' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('hides on time after a sheet has moved it', () => {
  renderToast();
  act(() => jest.advanceTimersByTime(2000));

  screen.rerender(<BottomSheet visible title="Sort by" onClose={() => {}} />);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Lead saved')).toBeNull();
});
