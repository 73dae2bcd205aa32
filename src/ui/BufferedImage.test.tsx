import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { BufferedImage } from './BufferedImage';

const getImages = () => screen.UNSAFE_getAllByType(Image);
const getUris = () => getImages().map(({ props }) => props.source.uri);

beforeEach(() => {
  render(<BufferedImage uri="previous.jpg" />);
  screen.rerender(<BufferedImage uri="next.jpg" />);
});

test('the previous image stays below the next one while that loads', () => {
  expect(getUris()).toEqual(['previous.jpg', 'next.jpg']);
});

test('the previous image is removed once the next one has loaded', () => {
  fireEvent(getImages()[1], 'load');
  expect(getUris()).toEqual(['next.jpg']);
});
