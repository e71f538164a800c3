import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { commonCopy } from '@/i18n/common';
import { importCopy as copy } from '@/i18n/importing';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Placeholder } from '@/ui/Placeholder';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';

import { ImportReview } from './ImportReview';
import { useImport, type ImportFlow } from './useImport';

function Buttons({ flow }: { flow: ImportFlow }): ReactElement {
  const { job, preview, receipt } = flow;
  if (job.progress) {
    const { step, share } = job.progress;
    const label = copy.steps[step === 'reading' || step === 'checking' ? step : 'adding'];
    return (
      <>
        <Progress label={label} share={share} />
        <Button variant="plain" label={commonCopy.cancel} onPress={job.stop} />
      </>
    );
  }
  if (receipt) {
    return (
      <>
        <Button label={copy.done.show} disabled={job.busy} onPress={() => router.dismissTo('/')} />
        <Button variant="plain" label={copy.done.undo} disabled={job.busy} onPress={flow.undo} />
      </>
    );
  }
  if (!preview) return <Button label={copy.start.choose} onPress={flow.pick} />;
  const { length } = preview.items;
  return (
    <Button
      label={length > 0 && length < preview.newCount ? copy.addFirst(length) : copy.add(length)}
      disabled={length === 0}
      onPress={flow.add}
    />
  );
}

export function ImportScreen(): ReactElement {
  const flow = useImport();
  const { preview, receipt, last, refusal } = flow;
  return (
    <Screen title={copy.title} footer={<Buttons flow={flow} />}>
      {refusal && <Banner tone="danger">{refusal}</Banner>}
      {last && !preview && (
        <Banner actions={[{ label: copy.done.undo, onPress: flow.undo }]}>
          {copy.last.added(last.ids.length, last.fileName)}
        </Banner>
      )}
      {receipt ? (
        <Placeholder emoji="✅" title={copy.done.title(receipt.ids.length)} body={copy.done.body} />
      ) : preview ? (
        <ImportReview preview={preview} onChange={flow.change} onPick={flow.pick} />
      ) : (
        <Placeholder emoji="📄" title={copy.start.title} body={copy.start.body} />
      )}
    </Screen>
  );
}
