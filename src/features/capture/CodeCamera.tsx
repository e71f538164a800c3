import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import {
  identifyCode,
  OTHER_SYMBOLS,
  RETAIL_SYMBOLS,
  watchSightings,
  type UsableCode,
} from '@/core/scanning';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { labelCopy } from '@/i18n/places';
import { prepareScanner } from '@/services/camera';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { defer } from '@/ui/deferred';
import { Card, Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { ReadFailure } from '@/ui/Loaded';

import { Viewfinder } from './Viewfinder';

const copy = captureCopy.barcode;
const SETTINGS: BarcodeSettings = { barcodeTypes: [...RETAIL_SYMBOLS, ...OTHER_SYMBOLS] };
// A serial plate or a shelf has several codes, and the camera may not read them all in one frame.
const WAIT_FOR_NEIGHBOURS_MS = 400;

const scannerCode = defer(() => prepareScanner().then(() => true));

/** Gives a code once each time that it comes into view. Among several, the owner chooses. */
export function CodeCamera({ onCode }: { onCode: (code: UsableCode) => void }): ReactElement {
  const { clock } = useApp();
  const places = useOwnerSetup().scope.catalog.location;
  const latest = useRef<typeof onCode | null>(null);
  const [sightings] = useState(watchSightings);
  const { data: isPrepared, ...failure } = scannerCode.useLoaded();
  const [choices, setChoices] = useState<UsableCode[]>([]);
  const [problem, setProblem] = useState<string | null>(null);

  // A browser's camera keeps its first listener, and may report once more after the screen closed.
  useEffect(() => {
    latest.current = onCode;
    return () => {
      latest.current = null;
    };
  });

  function take(code: UsableCode): void {
    setProblem(null);
    latest.current?.(code);
  }

  function takeIfAlone(code: UsableCode): void {
    const inView = sightings.inView();
    setChoices(inView.length > 1 ? inView : []);
    if (inView.length === 1) take(code);
  }

  function onScanned({ data, type }: BarcodeScanningResult): void {
    const code = identifyCode(data, type);
    if (code.kind === 'unusable') return setProblem(copy.problems[code.problem]);
    if (!sightings.see(code, clock.now())) return;
    if (code.kind === 'product') take(code);
    else setTimeout(() => takeIfAlone(code), WAIT_FOR_NEIGHBOURS_MS);
  }

  function nameOf(code: UsableCode): string {
    if (code.kind !== 'place') return code.text;
    return places.find(({ id }) => id === code.placeId)?.path ?? labelCopy.unknown;
  }

  if (failure.error) return <ReadFailure {...failure} />;
  return (
    <Viewfinder
      purpose="barcode"
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={isPrepared ? onScanned : undefined}
    >
      <AppText variant="small" tone="muted" centered>
        {copy.aim}
      </AppText>
      {problem && <Banner tone="warning">{problem}</Banner>}
      {choices.length > 0 && (
        <Column gap="sm">
          <Banner>{copy.several}</Banner>
          <Card flush>
            {choices.map((code) => (
              <ListRow key={code.text} title={nameOf(code)} onPress={() => take(code)} />
            ))}
          </Card>
        </Column>
      )}
    </Viewfinder>
  );
}
