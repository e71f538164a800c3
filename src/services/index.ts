import { createAssistant } from './assistant';
import { createBilling } from './billing';
import { createDrive } from './drive';
import { createFileStore } from './files';
import { createImages } from './images';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPrinter } from './printer';
import { createProductLookup } from './productLookup';
import { createSharing } from './sharing';
import type { Services } from './types';

export function createServices(): Services {
  return {
    assistant: createAssistant(),
    billing: createBilling(),
    drive: createDrive(),
    files: createFileStore(),
    images: createImages(),
    network: createNetwork(),
    notifier: createNotifier(),
    printer: createPrinter(),
    productLookup: createProductLookup(),
    sharing: createSharing(),
  };
}
