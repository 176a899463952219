import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Text } from 'react-native';
import { renderWithDesignSystem } from '../testing/renderWithDesignSystem.jsx';
import { ActionMenuSheet } from './ActionMenuSheet.jsx';
import { BottomSheet } from './BottomSheet.jsx';
import { ConfirmationSheet } from './ConfirmationSheet.jsx';
import { TextField } from './TextField.jsx';

jest.useFakeTimers();

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function CallScreen({ visible, title = 'Log a call', onClose = () => {} }) {
  return (
    <>
      <Text>Lead detail</Text>
      <BottomSheet visible={visible} title={title} onClose={onClose}>
        <NoteField />
      </BottomSheet>
    </>
  );
}

function DeletionFlow() {
  const [sheetName, setSheetName] = useState('menu');
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <ConfirmationSheet
        visible={sheetName === 'confirmation'}
        title="Delete this lead?"
        confirmLabel="Delete lead"
        onConfirm={closeSheet}
        onClose={closeSheet}
      />
      <ActionMenuSheet
        visible={sheetName === 'menu'}
        title="Actions"
        actions={[{ label: 'Delete', onPress: () => setSheetName('confirmation') }]}
        onClose={closeSheet}
      />
    </>
  );
}

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1000));
}

test('hides the screen from screen readers while open', () => {
  renderWithDesignSystem(<CallScreen visible />);

  expect(screen.queryByText('Lead detail')).toBeNull();
});

test('exposes the screen again as soon as it starts closing', () => {
  renderWithDesignSystem(<CallScreen visible />);

  screen.rerender(<CallScreen visible={false} />);

  expect(screen.getByText('Lead detail')).toBeOnTheScreen();
});

test('calls onClose when the user presses Close', () => {
  const onClose = jest.fn();
  renderWithDesignSystem(<CallScreen visible onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("calls onClose for Android's back button", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithDesignSystem(<CallScreen visible onClose={onClose} />);
  const [, backListener] = addEventListener.mock.lastCall;

  backListener();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not call onClose when the caller hides it', () => {
  const onClose = jest.fn();
  renderWithDesignSystem(<CallScreen visible onClose={onClose} />);

  screen.rerender(<CallScreen visible={false} onClose={onClose} />);
  finishAnimations();

  expect(onClose).not.toHaveBeenCalled();
});

test('keeps its last content while closing', () => {
  renderWithDesignSystem(<CallScreen visible title="Asha Verma" />);

  screen.rerender(<CallScreen visible={false} title="" />);

  expect(screen.getByText('Asha Verma', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('unmounts its content after closing', () => {
  renderWithDesignSystem(<CallScreen visible />);

  screen.rerender(<CallScreen visible={false} />);
  finishAnimations();

  expect(screen.queryByText('Log a call', { includeHiddenElements: true })).toBeNull();
});

test('disappears when its screen unmounts', () => {
  renderWithDesignSystem(<CallScreen visible />);

  screen.rerender(<Text>Leads</Text>);

  expect(screen.queryByText('Log a call', { includeHiddenElements: true })).toBeNull();
});

test('opens with fresh content when reopened while closing', () => {
  renderWithDesignSystem(<CallScreen visible />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Busy');
  screen.rerender(<CallScreen visible={false} />);

  screen.rerender(<CallScreen visible />);
  finishAnimations();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('shows the second sheet when one closes as another opens', () => {
  renderWithDesignSystem(<DeletionFlow />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  finishAnimations();

  expect(screen.getByRole('heading')).toHaveTextContent('Delete this lead?');
});
