import type { Suggestion } from '@/core/assist/wire';
import { parseDay } from '@/core/days';
import type { ItemEntry } from '@/core/itemEntry';
import type { AttachmentFile, Day, DeviceLocale, Group, InvoiceFacts } from '@/core/model';
import { moneyFor, toMinor, type Money } from '@/core/money';
import { isSameName } from '@/core/text';
import { assistantCopy } from '@/i18n/assistant';
import { itemCopy } from '@/i18n/items';

/** One field of a suggestion, beside what the item has now. */
export interface Proposal {
  label: string;
  current: string;
  suggested: string;
  remark?: string;
  /** Null where it can only be shown. */
  change: Partial<ItemEntry> | null;
}

export interface Situation {
  entry: ItemEntry;
  invoice?: AttachmentFile;
  categories: readonly Group[];
  money: Money;
  locale: DeviceLocale;
  formatDay: (day: Day) => string;
}

const { fields } = itemCopy;
const { review } = assistantCopy;

const minorOf = (amount: number, currency: string): number => toMinor(amount.toFixed(8), currency);

export function showAmount(
  amount: number,
  currency: string | null,
  { money, locale }: Pick<Situation, 'money' | 'locale'>,
): string {
  const shown = currency ?? money.currency;
  return moneyFor(shown, locale).format(minorOf(amount, shown));
}

function proposeAmount(
  field: 'purchasePrice' | 'currentValue',
  amount: number,
  currency: string | null,
  situation: Situation,
  source?: Pick<ItemEntry, 'valueSource' | 'valueNote'>,
): Proposal {
  const { entry, money } = situation;
  const typed = money.parse(entry[field]);
  const shown = {
    label: fields[field],
    current: typed.ok ? money.format(typed.value) : entry[field],
    suggested: showAmount(amount, currency, situation),
  };
  if (currency !== null && currency !== money.currency) {
    return { ...shown, remark: review.otherCurrency(currency, money.currency), change: null };
  }
  return {
    ...shown,
    remark: currency ? (source?.valueNote ?? undefined) : review.noCurrency(money.currency),
    change: { [field]: money.toInput(minorOf(amount, money.currency)), ...source },
  };
}

function proposeCategory(name: string, { entry, categories }: Situation): Proposal {
  const current =
    entry.newCategory ?? categories.find(({ id }) => id === entry.categoryId)?.name ?? '';
  const known = categories.find((category) => isSameName(category.name, name));
  const shown = { label: fields.category, current, suggested: known?.name ?? name };
  if (known) return { ...shown, change: { categoryId: known.id, newCategory: undefined } };
  return { ...shown, remark: review.newCategory, change: { categoryId: null, newCategory: name } };
}

function proposeNotes(description: string, { entry }: Situation): Proposal {
  const current = entry.notes.trim();
  const notes = current.includes(description) ? current : `${current}\n\n${description}`.trim();
  const remark = current ? review.addedToNotes : undefined;
  return { label: fields.notes, current, suggested: description, remark, change: { notes } };
}

function proposeInvoice(facts: InvoiceFacts, situation: Situation): (Proposal | false)[] {
  const { entry, invoice, formatDay } = situation;
  const summary = ({ seller, date, price, currency }: InvoiceFacts): string =>
    [seller, date && formatDay(date), price !== null && showAmount(price, currency, situation)]
      .filter(Boolean)
      .join(' · ');
  const { date, price, currency, seller } = facts;
  const bought = parseDay(entry.purchaseDate);
  const purchase = price !== null && proposeAmount('purchasePrice', price, currency, situation);
  const source = { valueSource: 'invoice', valueNote: seller } as const;
  return [
    date !== null && {
      label: fields.purchaseDate,
      current: bought.ok ? formatDay(bought.value) : entry.purchaseDate,
      suggested: formatDay(date),
      change: { purchaseDate: date },
    },
    purchase,
    purchase &&
      purchase.change !== null &&
      proposeAmount('currentValue', price, currency, situation, source),
    {
      label: review.invoiceDetails,
      current: invoice?.extracted ? summary(invoice.extracted) : '',
      suggested: summary(facts),
      remark: review.keptWithInvoice,
      change: {
        attachments: entry.attachments.map((file) =>
          file.filePath === invoice?.filePath
            ? { ...file, extracted: { date, price, currency, seller } }
            : file,
        ),
      },
    },
  ];
}

export function proposalsFor(suggestion: Suggestion, situation: Situation): Proposal[] {
  switch (suggestion.task) {
    case 'recognize': {
      const { name, category, description } = suggestion;
      const current = situation.entry.name.trim();
      return [
        { label: fields.name, current, suggested: name, change: { name } },
        ...(category ? [proposeCategory(category, situation)] : []),
        ...(description ? [proposeNotes(description, situation)] : []),
      ];
    }
    case 'invoice':
      return proposeInvoice(suggestion, situation).filter((proposal) => proposal !== false);
    case 'value': {
      const source = { valueSource: 'ai', valueNote: suggestion.sourceNote } as const;
      return [
        proposeAmount('currentValue', suggestion.value, suggestion.currency, situation, source),
      ];
    }
  }
}
