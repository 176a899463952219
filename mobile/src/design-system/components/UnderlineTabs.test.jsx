import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithDesignSystem } from '../testing/renderWithDesignSystem.jsx';
import { UnderlineTabs } from './UnderlineTabs.jsx';

const OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'timeline', label: 'Timeline' },
];

/** A touch near the top of the screen, on a tab that is measured 900 points above the screen. */
function buildStickyHeaderTouch() {
  return {
    currentTarget: { measure: callback => callback(0, 0, 120, 48, 0, -900) },
    nativeEvent: { pageX: 60, pageY: 100 },
    persist: () => {},
  };
}

test('selects a tab of a scrolled sticky header when the finger moves during the press', () => {
  const onChange = jest.fn();
  renderWithDesignSystem(<UnderlineTabs options={OPTIONS} value="overview" onChange={onChange} />);
  const tab = screen.getByRole('tab', { name: 'Timeline' });

  fireEvent(tab, 'responderGrant', buildStickyHeaderTouch());
  fireEvent(tab, 'responderMove', buildStickyHeaderTouch());
  fireEvent(tab, 'responderRelease', buildStickyHeaderTouch());

  expect(onChange).toHaveBeenCalledWith('timeline');
});
