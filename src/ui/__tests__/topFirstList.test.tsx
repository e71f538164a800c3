import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TopFirstList } from '../List';

const row = ({ item }) => <Text testID="row">{item}</Text>;
const listOf = (letters) => <TopFirstList data={[...letters]} screenful={2} renderItem={row} />;
const shown = () =>
  screen
    .getAllByTestId('row')
    .map(({ props }) => props.children)
    .join('');
const paint = () => act(() => jest.advanceTimersByTime(100));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first screenful is drawn at once, and the rest of the latest entries after it', () => {
  render(listOf('abcd'));
  screen.rerender(listOf('efgh'));
  expect(shown()).toBe('efcd');
  screen.rerender(listOf('ijkl'));
  paint();
  expect(shown()).toBe('ijkl');
});

test('a list that gets shorter keeps no row too many', () => {
  render(listOf('abcd'));
  screen.rerender(listOf('e'));
  expect(shown()).toBe('e');
});
