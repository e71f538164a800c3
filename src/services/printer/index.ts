import { printToFileAsync } from 'expo-print';

import type { Printer } from './types';

export function createPrinter(): Printer {
  return {
    async print(html, { width, height, margin }) {
      // Only iOS reads these; Android takes its margins from the page's CSS.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      // Android's print view would otherwise follow the system's font scale.
      return (await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri;
    },
  };
}
