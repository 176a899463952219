import { fireEvent, screen } from '@testing-library/react-native';
import Phone from 'lucide-react-native/icons/phone';
import { renderWithDesignSystem } from '../testing/renderWithDesignSystem.jsx';
import { Card } from './Card.jsx';
import { SwipeableRow } from './SwipeableRow.jsx';

jest.useFakeTimers();

function LeadRow({ itemId = 'lead-1', onCall }) {
  return (
    <SwipeableRow itemId={itemId} actions={[{ label: 'Call', icon: Phone, onPress: onCall }]}>
      {accessibilityProps => <Card aria-label="Lead" onPress={() => {}} {...accessibilityProps} />}
    </SwipeableRow>
  );
}

function startSwipe() {
  fireEvent(screen.getByLabelText('Lead'), 'swipeableOpenStartDrag');
}

test('runs an action that a swipe revealed', () => {
  const onCall = jest.fn();
  renderWithDesignSystem(<LeadRow onCall={onCall} />);
  startSwipe();

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(onCall).toHaveBeenCalledTimes(1);
});

test('runs an action from a screen reader without a swipe', () => {
  const onCall = jest.fn();
  renderWithDesignSystem(<LeadRow onCall={onCall} />);

  fireEvent(screen.getByLabelText('Lead'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Call' },
  });

  expect(onCall).toHaveBeenCalledTimes(1);
});

test('hides the actions when the row is reused for another item', () => {
  renderWithDesignSystem(<LeadRow />);
  startSwipe();

  screen.rerender(<LeadRow itemId="lead-2" />);

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});
