import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dayAt } from '@/core/days';
import type { TypedField } from '@/core/itemEntry';
import { LIMITS } from '@/core/limits';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type Day, type Item } from '@/core/model';
import type { DatedItem } from '@/core/reminders/renewal';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { count } from '@/i18n/common';
import { DEADLINE_COPY, deadlineCopy } from '@/i18n/deadlines';
import { itemCopy } from '@/i18n/items';
import { showPropertyValue } from '@/i18n/propertyValues';
import { AppText } from '@/ui/AppText';
import { Card, Inline, Section } from '@/ui/layout';
import { space } from '@/ui/theme';

/** Those that have no section of their own. Deadlines stand among the item's reminders. */
type DetailField = Exclude<TypedField, 'notes' | keyof DatedItem>;
type Fact = readonly [label: string, value: string | null | undefined];

function Facts({ title, facts }: { title: string; facts: readonly Fact[] }): ReactElement | null {
  const known = facts.filter(([, value]) => value);
  if (known.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {known.map(([label, value]) => (
          <Inline key={label} wrap gap="none" style={styles.fact}>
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
  const { quantity } = item;

  function amount(minor: number | null): string | null {
    if (minor === null) return null;
    if (quantity === 1) return money.format(minor);
    const each = detail.each(money.format(minor));
    const total = minor * quantity;
    return total > LIMITS.totalMinor ? each : `${each}\n${detail.inTotal(money.format(total))}`;
  }

  const valuation = item.valueSource && [
    detail.valueFrom[item.valueSource],
    day(item.valueUpdatedAt && dayAt(item.valueUpdatedAt)),
    item.valueNote,
  ];
  const details: Record<DetailField | 'valuation' | 'added', Fact> = {
    brand: [fields.brand, item.brand],
    quantity: [fields.quantity, quantity > 1 ? count(quantity) : null],
    currentValue: [fields.currentValue, amount(item.currentValueMinor)],
    valuation: [detail.valuation, valuation?.filter(Boolean).join(' · ')],
    purchasePrice: [fields.purchasePrice, amount(item.purchasePriceMinor)],
    purchaseDate: [fields.purchaseDate, day(item.purchaseDate)],
    barcode: [fields.barcode, item.barcode],
    added: [detail.added, day(dayAt(item.createdAt))],
  };

  return (
    <>
      <Facts title={detail.details} facts={Object.values(details)} />
      {item.goneReason && (
        <Facts
          title={editor.deadlines}
          facts={DEADLINE_KINDS.map((kind) => [
            DEADLINE_COPY[kind].name,
            day(item[DEADLINE_FIELDS[kind]]),
          ])}
        />
      )}
      <Facts title={DEADLINE_COPY.contract.name} facts={renewalFacts(item)} />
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
  fact: { columnGap: space.lg },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
