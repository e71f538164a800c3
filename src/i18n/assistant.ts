import { LIMITS } from '@/core/limits';
import { cleanLine, clipLine } from '@/core/text';

import { counted } from './common';

function shortened(text: string): string {
  const start = clipLine(text, LIMITS.nameLength);
  return start === cleanLine(text) ? start : `${start}…`;
}

export const assistantCopy = {
  title: 'AI assistant',
  tasks: { recognize: 'Recognize', invoice: 'Evaluate invoice', value: 'Estimate value' },
  evaluateNamed: (name: string): string => `Evaluate invoice “${name}”`,
  consent:
    'Sends a photo, an invoice or an item’s details to the assistant’s server and its AI model, only when you ask.',
  balance: (n: number, time: string): string =>
    `Balance: ${counted(n, 'credit')}. Each answer costs 1.\nRenews on ${time}.`,
  balanceUnknown: 'Your credits show once the server can be reached.',
  noCredits: (time: string): string => `No credits left until ${time}`,
  noServer: 'No assistant server is set up in this version of the app.',
  turnedOff: 'The AI assistant is turned off in Settings.',
  needs: {
    recognize: 'Add a photo or a barcode first.',
    invoice: 'Attach an invoice first, under More details.',
    value: 'Enter a name first.',
  },
  fileMissing: 'This file is missing or empty. Add it again.',
  pdfTooLarge: (megabytes: number): string =>
    `The assistant reads PDFs of up to ${megabytes} MB. Attach a photo of the invoice instead.`,
  unreadable: "Couldn't read this, try again",
  busy: 'The assistant is busy. Wait a minute and try again.',
  dailyCap: 'The assistant has reached its limit for today. Try again tomorrow.',
  lost: {
    offer: (task: string): string =>
      `The answer to “${task}” didn’t arrive. Getting it again costs no second credit.`,
    again: 'Get the answer again',
    underWay: 'The assistant is still working on this. Try again in a few seconds.',
    closed: 'This answer can’t be fetched any more. Asking anew costs a credit.',
  },
  leaving: {
    calling: {
      title: 'The assistant is still working',
      message: 'Its answer would be lost, and may still cost a credit.',
    },
    unreviewed: {
      title: 'Skip the suggestions?',
      message: 'They cost a credit, and you haven’t accepted any. They are not kept.',
    },
    saveAnyway: 'Save anyway',
  },
  review: {
    title: 'Suggestions',
    sample: 'This is a sample answer. No AI model is connected, so it is not about your item.',
    invoiceDetails: 'Invoice details',
    beside: (current: string, remark?: string): string =>
      [`Now: ${shortened(current) || 'empty'}`, remark].filter(Boolean).join('\n'),
    newCategory: 'A new category, created when you save.',
    addedToNotes: 'Added below your notes.',
    keptWithInvoice: 'Kept with the invoice.',
    noCurrency: (currency: string): string =>
      `No currency was found. Check that it is ${currency}.`,
    otherCurrency: (theirs: string, ours: string): string =>
      `This is in ${theirs}, so it can’t be saved as ${ours}.`,
    accept: 'Accept',
    acceptAll: 'Accept all',
    accepted: 'Accepted',
  },
};
