import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dayAt } from '@/core/days';
import type { TypedField } from '@/core/itemEntry';
import { DEADLINE_FIELDS, type Day, type Item } from '@/core/model';
import type { DatedItem } from '@/core/reminders/renewal';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { count } from '@/i18n/common';
import { deadlineCopy } from '@/i18n/deadlines';
import { itemCopy } from '@/i18n/items';
import { showPropertyValue } from '@/i18n/propertyValues';
import { AppText } from '@/ui/AppText';
import { Card, Inline, Section } from '@/ui/layout';

/** Those that have no heading or section of their own. */
type DetailField = Exclude<TypedField, 'brand' | 'notes' | keyof DatedItem>;
type Fact = readonly [label: string, value: string | null | undefined];

function Facts({ title, facts }: { title: string; facts: readonly Fact[] }): ReactElement | null {
  const known = facts.filter(([, value]) => value);
  if (known.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {known.map(([label, value]) => (
          <Inline key={label} gap="lg" style={styles.fact}>
            <AppText tone="muted" style={styles.label}>
              {label}
            </AppText>
            <AppText selectable style={styles.value}>
              {value}
            </AppText>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}

function renewalFacts({ contractEnd, renewalMonths, noticeAmount, noticeUnit }: Item): Fact[] {
  if (!contractEnd) return [];
  return [
    [deadlineCopy.renews, renewalMonths ? deadlineCopy.renewal(renewalMonths) : null],
    [
      itemCopy.fields.noticeAmount,
      noticeAmount ? deadlineCopy.duration({ amount: noticeAmount, unit: noticeUnit }) : null,
    ],
  ];
}

export function ItemFacts({ item }: { item: Item }): ReactElement {
  const { locale } = useApp();
  const { money, formatDay, scope } = useOwnerSetup();
  const { fields, detail, editor } = itemCopy;
  const day = (value: Day | null): string | null => value && formatDay(value);
  const amount = (minor: number | null): string | null =>
    minor === null ? null : money.format(minor);
  const valuation = item.valueSource && [
    detail.valueFrom[item.valueSource],
    day(item.valueUpdatedAt && dayAt(item.valueUpdatedAt)),
    item.valueNote,
  ];
  const details: Record<DetailField | 'valuation' | 'added', Fact> = {
    currentValue: [fields.currentValue, amount(item.currentValueMinor)],
    valuation: [detail.valuation, valuation?.filter(Boolean).join(' · ')],
    quantity: [fields.quantity, count(item.quantity)],
    purchasePrice: [fields.purchasePrice, amount(item.purchasePriceMinor)],
    purchaseDate: [fields.purchaseDate, day(item.purchaseDate)],
    barcode: [fields.barcode, item.barcode],
    added: [detail.added, day(dayAt(item.createdAt))],
  };

  return (
    <>
      <Facts title={detail.details} facts={Object.values(details)} />
      <Facts
        title={editor.deadlines}
        facts={Object.values(DEADLINE_FIELDS).flatMap((field): Fact[] => [
          [fields[field], day(item[field])],
          ...(field === 'contractEnd' ? renewalFacts(item) : []),
        ])}
      />
      <Facts
        title={editor.properties}
        facts={scope.catalog.properties.map((property) => {
          const stored = item.properties[property.id];
          return [property.name, stored && showPropertyValue(property, stored, locale, formatDay)];
        })}
      />
      {item.notes && (
        <Section title={fields.notes}>
          <Card>
            <AppText selectable>{item.notes}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
