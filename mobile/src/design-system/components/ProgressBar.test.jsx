import { render, screen } from '@testing-library/react-native';
import { ProgressBar } from './ProgressBar.jsx';

test.each([
  [0.456, 46],
  [1.5, 100],
  [-1, 0],
  [NaN, 0],
])('reports progress %d as %d percent', (progress, expectedPercentage) => {
  render(<ProgressBar label="Import" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
});
