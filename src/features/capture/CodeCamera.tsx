import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import {
  identifyCode,
  OTHER_SYMBOLS,
  RETAIL_SYMBOLS,
  watchSightings,
  type ScannedCode,
} from '@/core/scanning';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { prepareScanner } from '@/services/camera';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Card, Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { showError } from '@/ui/toast';

import { Viewfinder } from './Viewfinder';

const copy = captureCopy.barcode;
const SETTINGS: BarcodeSettings = { barcodeTypes: [...RETAIL_SYMBOLS, ...OTHER_SYMBOLS] };
// A serial plate has several codes, and the camera may not read them all in one frame.
const WAIT_FOR_NEIGHBOURS_MS = 400;

/** Gives a code once each time that it comes into view. Among several, the owner chooses. */
export function CodeCamera({ onCode }: { onCode: (code: ScannedCode) => void }): ReactElement {
  const { clock } = useApp();
  const latest = useRef<typeof onCode | null>(null);
  const [sightings] = useState(watchSightings);
  const [prepared, setPrepared] = useState(false);
  const [choices, setChoices] = useState<ScannedCode[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  useEffect(() => void prepareScanner().then(() => setPrepared(true), showError), []);

  // A browser's camera keeps its first listener, and may report once more after the screen closed.
  useEffect(() => {
    latest.current = onCode;
    return () => {
      latest.current = null;
    };
  });

  function take(code: ScannedCode): void {
    setProblem(null);
    latest.current?.(code);
  }

  function takeIfAlone(code: ScannedCode): void {
    const inView = sightings.inView();
    setChoices(inView.length > 1 ? inView : []);
    if (inView.length === 1) take(code);
  }

  function onScanned({ data, type }: BarcodeScanningResult): void {
    const code = identifyCode(data, type);
    if (code.kind === 'unusable') return setProblem(copy.problems[code.problem]);
    if (!sightings.see(code, clock.now())) return;
    if (code.kind === 'other') setTimeout(() => takeIfAlone(code), WAIT_FOR_NEIGHBOURS_MS);
    else take(code);
  }

  return (
    <Viewfinder
      purpose="barcode"
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={prepared ? onScanned : undefined}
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
              <ListRow key={code.text} title={code.text} onPress={() => take(code)} />
            ))}
          </Card>
        </Column>
      )}
    </Viewfinder>
  );
}
