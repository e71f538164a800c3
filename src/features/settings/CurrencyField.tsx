import type { ReactElement } from 'react';

import { changeCurrency, previewCurrencyChange } from '@/actions/settings';
import { CURRENCIES, symbolOf } from '@/core/currencies';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { settingsCopy } from '@/i18n/settings';
import { confirm } from '@/ui/confirm';
import { PickerField } from '@/ui/Picker';

const OPTIONS = CURRENCIES.map(({ code, name, countries }) => ({
  value: code,
  label: `${code} – ${name}`,
  keywords: () => `${symbolOf(code)} ${countries}`,
}));

export function CurrencyField(): ReactElement {
  const app = useApp();
  const { currency: from } = useOwnerSetup().settings;
  const { run } = useAction();
  const copy = settingsCopy.currency;

  async function change(to: string | null): Promise<void> {
    if (to === null || to === from) return;
    const { items, rounded } = await previewCurrencyChange(app, to);
    const message = [
      copy.notConverted(from, to),
      ...(rounded > 0 ? [copy.rounded(rounded, to)] : []),
    ].join(' ');
    if (
      items === 0 ||
      (await confirm({ title: copy.question(to), message, confirm: copy.confirm }))
    ) {
      await changeCurrency(app, to);
    }
  }

  return (
    <PickerField
      label={copy.label}
      options={OPTIONS}
      value={from}
      onChange={(to) => void run(() => change(to))}
    />
  );
}
