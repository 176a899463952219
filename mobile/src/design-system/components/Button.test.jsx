import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithDesignSystem } from '../testing/renderWithDesignSystem.jsx';
import { Button } from './Button.jsx';

jest.useFakeTimers();

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('ignores a second press while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderWithDesignSystem(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after onPress resolves', async () => {
  const onPress = jest.fn().mockResolvedValueOnce();
  renderWithDesignSystem(<Button label="Save" onPress={onPress} />);
  pressSave();
  await screen.findByRole('button', { name: 'Save', busy: false });

  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['loading', 'disabled'])('ignores a press while %s', propName => {
  const onPress = jest.fn();
  renderWithDesignSystem(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  pressSave();

  expect(onPress).not.toHaveBeenCalled();
});

test('gives haptic feedback on a press', () => {
  const controls = renderWithDesignSystem(<Button label="Save" onPress={jest.fn()} />);

  pressSave();

  expect(controls.getHapticFeedbackTypes()).toEqual(['impact']);
});
