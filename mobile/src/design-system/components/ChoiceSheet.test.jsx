import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithDesignSystem } from '../testing/renderWithDesignSystem.jsx';
import { ChoiceSheet } from './ChoiceSheet.jsx';

jest.useFakeTimers();

function renderChoiceSheet({ optionCount = 3, ...props } = {}) {
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: index,
    label: `Tag ${index}`,
  }));
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  renderWithDesignSystem(
    <ChoiceSheet visible title="Tags" options={options} {...handlers} {...props} />,
  );
  return handlers;
}

test('closes after a single choice', () => {
  const { onClose } = renderChoiceSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Tag 1' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('adds an option to a multiple choice', () => {
  const { onChange } = renderChoiceSheet({ multiple: true, value: [0] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tag 2' }));

  expect(onChange).toHaveBeenCalledWith([0, 2]);
});

test('removes a selected option from a multiple choice', () => {
  const { onChange } = renderChoiceSheet({ multiple: true, value: [0, 2] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tag 0' }));

  expect(onChange).toHaveBeenCalledWith([2]);
});

test('has no search field for ten options', () => {
  renderChoiceSheet({ optionCount: 10 });

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('filters a long list regardless of case', () => {
  renderChoiceSheet({ optionCount: 300 });

  fireEvent.changeText(screen.getByRole('searchbox'), 'TAG 250');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Tag 250');
});
