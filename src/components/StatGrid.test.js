import { fireEvent, render, screen } from '@testing-library/react-native';

import { StatGrid } from './StatGrid';

const HALF_WIDTH_STYLE = { flexBasis: '40%' };

function renderGrid({ lastCellTop }) {
  const stats = ['BP', 'Weight', 'Fundus', 'FHR'].map((label) => ({ label, onPress: jest.fn() }));
  render(<StatGrid stats={stats} />);
  fireEvent(screen.getByText('FHR'), 'layout', { nativeEvent: { layout: { y: lastCellTop } } });
}

test('four cells that fit stay in one row', () => {
  renderGrid({ lastCellTop: 0 });

  expect(screen.getByRole('button', { name: 'BP' })).not.toHaveStyle(HALF_WIDTH_STYLE);
});

test('four cells that wrap form two rows of two', () => {
  renderGrid({ lastCellTop: 66 });

  expect(screen.getByRole('button', { name: 'BP' })).toHaveStyle(HALF_WIDTH_STYLE);
});
