import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ImportPreview } from '@/actions/spreadsheet/previewing';
import type { Group, Item } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { importCopy as copy } from '@/i18n/importing';
import { itemCopy } from '@/i18n/items';
import { premiumCopy } from '@/i18n/premium';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Column, Section } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';

import { ColumnUses, SheetQuestions, type ReviewProps } from './ImportChoices';

const ITEMS_SHOWN = 3;
const LINES_AT_FIRST = 8;
const LINES_PER_TAP = 100;

function FirstItems({ items, made }: ImportPreview): ReactElement {
  const { money, formatDay, scope } = useOwnerSetup();
  const pathIn = (groups: Group[], id: string | null): string | undefined =>
    groups.find((group) => group.id === id)?.path;
  function factsOf(item: Item): string {
    const minor = item.purchasePriceMinor ?? item.currentValueMinor;
    const amount = minor !== null && money.format(minor);
    return [
      item.quantity > 1 && itemCopy.list.pieces(item.quantity),
      pathIn(scope.catalog.category.concat(made.category), item.categoryId),
      pathIn(scope.catalog.location.concat(made.location), item.locationId),
      item.purchaseDate && formatDay(item.purchaseDate),
      amount && item.quantity > 1 ? itemCopy.detail.each(amount) : amount,
    ]
      .filter(Boolean)
      .join(' · ');
  }
  return (
    <Section title={copy.firstItems}>
      <Card>
        {items.slice(0, ITEMS_SHOWN).map((item, index) => (
          <Column key={index} gap="none" testID="import-item">
            <AppText variant="strong">{item.name}</AppText>
            <AppText variant="small" tone="muted">
              {factsOf(item)}
            </AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

function Lines({ title, lines }: { title: string; lines: readonly string[] }): ReactElement | null {
  const [shown, setShown] = useState(LINES_AT_FIRST);
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <Card gap="sm">
        {lines.slice(0, shown).map((line, index) => (
          <AppText key={index} variant="small">
            {line}
          </AppText>
        ))}
        {lines.length > shown && (
          <Button
            variant="plain"
            label={copy.showMore(lines.length - shown)}
            onPress={() => setShown(shown + LINES_PER_TAP)}
          />
        )}
      </Card>
    </Section>
  );
}

export function ImportReview({
  onPick,
  ...choices
}: ReviewProps & { onPick: () => void }): ReactElement {
  const { source, items, newCount, knownCount, goneCount, made, remarks } = choices.preview;
  const goneHeadings = source.table.columns
    .filter(({ use }) => use === 'goneReason' || use === 'goneOn')
    .map(({ heading }) => heading);
  const premium = { label: premiumCopy.see, onPress: () => router.push('/premium') };
  return (
    <>
      <Column gap="xs">
        <LiveText variant="title">{copy.newItems(newCount)}</LiveText>
        <AppText variant="small" tone="muted">
          {source.fileName}
        </AppText>
      </Column>
      {knownCount > 0 && <Banner>{copy.alreadyThere(knownCount)}</Banner>}
      {items.length < newCount && (
        <Banner tone="warning" actions={[premium]}>
          {copy.fitting(items.length, newCount)}
        </Banner>
      )}
      {goneCount > 0 && <Banner tone="warning">{copy.gone(goneCount, goneHeadings)}</Banner>}
      <SheetQuestions {...choices} />
      {items.length > 0 && <FirstItems {...choices.preview} />}
      <Lines title={copy.toCheck(remarks.length)} lines={remarks} />
      <ColumnUses {...choices} />
      <Lines title={copy.toBeMade.location} lines={made.location.map(({ path }) => path)} />
      <Lines title={copy.toBeMade.category} lines={made.category.map(({ name }) => name)} />
      <Lines title={copy.toBeMade.properties} lines={made.properties.map(({ name }) => name)} />
      <Button variant="secondary" label={copy.anotherFile} onPress={onPick} />
    </>
  );
}
