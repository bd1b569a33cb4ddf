import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path, Text as SvgText } from 'react-native-svg';

import { fonts } from '@/theme';

import { BarList } from './BarList';
import { HourChart } from './HourChart';
import { WeekChart } from './WeekChart';

// The other shared components need native modules that a chart does not.
jest.mock('@/components/ui', () => ({
  ...jest.requireActual('@/components/ui/Icon'),
  ...jest.requireActual('@/components/ui/Stack'),
  ...jest.requireActual('@/components/ui/Tappable'),
  ...jest.requireActual('@/components/ui/Text'),
}));

// The library schedules animation frames.
jest.useFakeTimers();

const hidden = { includeHiddenElements: true };
const labels = () => screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props);

function touch(locationX, locationY) {
  const surface = screen.root.findAll(({ props }) => props.onResponderGrant)[0];
  const event = { nativeEvent: { locationX, locationY }, preventDefault() {} };
  fireEvent(surface, 'responderGrant', event);
  fireEvent(surface, 'responderRelease', event);
}

function drawWeeks(values, onSelect = jest.fn(), flagged = -1) {
  const points = values.map((value, index) => ({
    label: 'Nov',
    value,
    flagged: index === flagged,
  }));
  render(<WeekChart {...{ points, onSelect }} axis={[1, 10]} height={160} spoken="In words" />);
  return screen.getAllByTestId('week-dot').map(({ props }) => props);
}

test('the score axis runs from 1 to 10 whatever the scores, in the bundled font', () => {
  drawWeeks([5, 5, 6, 5]);
  const axis = labels().filter(({ textAnchor }) => textAnchor === 'end');
  expect(axis.map(({ children }) => children)).toEqual(['1', '4', '7', '10']);
  expect(new Set(labels().map(({ fontFamily }) => fontFamily))).toEqual(new Set([fonts.regular]));
  expect(screen.getByRole('image', { name: 'In words' })).toBeTruthy();
});

test('an empty week is a gap, and the weeks on either side still show', () => {
  const [seven, five, ...others] = drawWeeks([7, null, 5]);
  expect(others).toEqual([]);
  expect(seven.cy).toBeLessThan(five.cy);
  const lines = screen.UNSAFE_queryAllByType(Path).filter(({ props }) => /[LC]/.test(props.d));
  expect(lines).toEqual([]);
});

test('an event is flagged at its week, even an empty one', () => {
  const [first, last] = drawWeeks([7, null, 5], jest.fn(), 1);
  const [, x] = /^M([\d.]+)/.exec(screen.getByTestId('event-flag').props.d);
  expect(Number(x)).toBeCloseTo((first.cx + last.cx) / 2);
});

test('a touch near a week selects it', () => {
  const onSelect = jest.fn();
  const dots = drawWeeks([7, 6, 5, 4], onSelect);
  touch(dots[2].cx + 5, 60);
  expect(onSelect.mock.calls).toEqual([[2]]);
});

test('a touch above a short bar selects its hour', () => {
  const counts = Array.from({ length: 24 }, (_, hour) => ({ 8: 1, 18: 30 })[hour] ?? 0);
  const onSelect = jest.fn();
  render(<HourChart {...{ counts, onSelect }} selected={18} spoken="In words" />);
  const bars = screen.getAllByTestId('hour-bar');
  expect(bars).toHaveLength(2);
  touch(bars[0].props.x + 1, 25);
  expect(onSelect.mock.calls).toEqual([[8]]);
});

test('bars are drawn to scale, one to a row, also when a row grows', () => {
  const onPress = jest.fn();
  const bar = (title, length) => ({ title, detail: '2 reactions', shown: '8', length, onPress });
  render(<BarList bars={[bar('Noise', 0.8), bar('Dog', 0.4)]} />);
  fireEvent(screen.getByText('Dog'), 'layout', { nativeEvent: { layout: { height: 70 } } });

  const [noise, dog] = screen.getAllByTestId('bar', hidden).map(({ props }) => props);
  const row = screen.getByRole('button', { name: 'Noise, 2 reactions, 8' });
  expect(noise.width).toBeCloseTo(2 * dog.width);
  expect(dog.y - noise.y).toBeGreaterThan(70);
  expect(row).toHaveStyle({ height: Math.round(dog.y - noise.y) });
  fireEvent.press(row);
  expect(onPress).toHaveBeenCalledTimes(1);
});
