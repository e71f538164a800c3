import { printToFileAsync } from 'expo-print';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { changeSettings } from '@/actions/settings';
import { paperFor } from '@/core/reports/model';
import { openApp } from '@/providers/openApp';
import { createPrinter } from '@/services/printer';
import { fill } from '@/testing/fill';

jest.mock('@react-native-community/datetimepicker', () => ({}));

test('the printer gets the paper size, its margins and a fixed text size', async () => {
  expect(await createPrinter().print('<p>', paperFor('DE'))).toMatch(/\.pdf$/);
  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins,
    textZoom: 100,
  });
});

test('Discover draws its bars in proportion', async () => {
  const app = await openApp();
  await changeSettings(app, { onboarded: true });
  await fill(app, [
    { name: 'Drill', category: 'Tools', currentValueMinor: 8000 },
    { name: 'Mug', currentValueMinor: 2000 },
  ]);
  renderRouter('app', { initialUrl: '/discover' });
  const chart = await screen.findByTestId(
    'category-chart',
    { includeHiddenElements: true },
    { timeout: 20_000 },
  );
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.UNSAFE_getByType(BarChart).props.data).toMatchObject([
    { value: 100 },
    { value: 25 },
  ]);
});
