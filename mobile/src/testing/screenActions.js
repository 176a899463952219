import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Waits for the control, presses it, and lets the storage writes and the sync that it starts finish. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pullToRefresh() {
  // Screens that were opened earlier stay mounted, so the last control is the visible one.
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
