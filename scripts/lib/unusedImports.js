// Metro bundles all that a package imports. By package, the large imports that we never call.
const UNUSED = {
  '@pdf-lib/upng': [/^pako$/],
  '@tanstack/query-core': [/\/(hydration|queriesObserver|streamedQuery)\.c?js$/],
  'expo-router': [/^expo-symbols$/, /\/experimental-stack$/],
  'expo-sqlite': [/^\.\/hooks$/],
  'gifted-charts-core': [/^\.\/((Line|Bubble|Pie|Radar|CandleStick)Chart|PopulationPyramid)/],
  'react-native-reanimated': [
    /\/(layoutReanimation|common)\/web/,
    /\/(defaultAnimations|defaultTransitions|Keyframe|screenTransition|decay|interpolateColor)$/,
    /\/(FlatList|ScrollView|PerformanceMonitor|platformFunctions)$/,
    /\/use(Animated(Keyboard|ScrollHandler|Sensor)|ComposedEventHandler|FrameCallback|ScrollOffset)$/,
  ],
  'react-native-svg': [
    /^\.\/(xml|transformToRn|Fe\w+NativeComponent)$/,
    /^\.\/elements\/filters\//,
  ],
  'read-excel-file': [/\/parseSheetData\//],
  zod: [
    /json-schema[\w-]*\.c?js$/,
    /\/(locales\/index|compile|(de)?serialize|memoizer|visit)\.c?js$/,
  ],
};

const CALLED_ONLY_IN_DEVELOPMENT = {
  'expo-sqlite': [/^expo\/devtools$/],
  'react-native-reanimated': [/\/(validate-worklets-version|jestUtils)$/],
};

const LEFT_OUT = [
  UNUSED,
  process.env.NODE_ENV === 'production' ? CALLED_ONLY_IN_DEVELOPMENT : {},
].flatMap(Object.entries);

/** Whether the import of `name` by the file or folder `importer` can be an empty module. */
exports.isUnusedImport = (name, importer) => {
  const path = `${importer.replaceAll('\\', '/')}/`;
  return LEFT_OUT.some(
    ([library, parts]) =>
      path.includes(`/node_modules/${library}/`) && parts.some((part) => part.test(name)),
  );
};
