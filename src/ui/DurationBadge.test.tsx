import { render, screen } from '@testing-library/react-native';
import { DurationBadge } from './DurationBadge';

test('a clip of 300 ms reads as one second', () => {
  render(<DurationBadge durationMs={300} />);
  expect(screen.getByText('0:01')).toBeOnTheScreen();
});
