// Metro bundles all that a package imports. By package, the large imports that we never call.
const UNUSED = {
  zod: /\/(locales\/index|[\w-]*json-schema[\w-]*|compile|(de)?serialize|memoizer|visit)\.c?js$/,
  'expo-router': /^expo-symbols$/,
  'gifted-charts-core': /^\.\/((Line|Bubble|Pie|Radar|CandleStick)Chart|PopulationPyramid)/,
  'react-native-reanimated':
    /\/(default(Animations|Transitions)|screenTransition|PerformanceMonitor)$|\/(layoutReanimation|common)\/web/,
  'react-native-svg': /^\.\/xml$/,
  'read-excel-file': /\/parseSheetData\//,
  '@pdf-lib/upng': /^pako$/,
};

const CALLED_ONLY_IN_DEVELOPMENT = {
  'expo-sqlite': /^expo\/devtools$/,
  'react-native-reanimated': /\/(validate-worklets-version|jestUtils)$/,
};

const LEFT_OUT = [
  UNUSED,
  process.env.NODE_ENV === 'production' ? CALLED_ONLY_IN_DEVELOPMENT : {},
].flatMap(Object.entries);

/** Whether the import of `name` by the file or folder `importer` can be an empty module. */
exports.isUnusedImport = (name, importer) =>
  LEFT_OUT.some(
    ([library, part]) =>
      part.test(name) && `${importer.replaceAll('\\', '/')}/`.includes(`/node_modules/${library}/`),
  );
