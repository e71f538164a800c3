import { strFromU8 } from 'fflate';

import {
  MANIFEST_PATH,
  manifestHead,
  manifestSchema,
  newestVersion,
  UPGRADES,
  type Manifest,
  type Upgrade,
} from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import { backupCopy } from '@/i18n/backup';
import type { FileReader } from '@/services/files/types';

import { damaged, requireCountsFit, requireTotalFits } from '@/formats/backupRefusals';
import { readDirectory, type ZipEntry } from '@/formats/zip/directory';
import { readEntry } from '@/formats/zip/reader';
import { joinChunks } from '@/formats/zip/writer';

const { damage, refusals } = backupCopy;

export interface OpenBackup {
  file: FileReader;
  manifest: Manifest;
  /** Those that its records still have to go through. */
  upgrades: readonly Upgrade[];
  /** By its path within the backup. Refuses if there is none. */
  entry: (path: string) => ZipEntry;
}

/** Undefined for an entry that is intact but is not JSON. */
export async function readJson(file: FileReader, entry: ZipEntry): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  await readEntry(file, entry, async (chunk) => void chunks.push(chunk));
  try {
    return JSON.parse(strFromU8(joinChunks(chunks)));
  } catch {
    return undefined;
  }
}

/** The outermost folder with a manifest, since a backup may have been zipped again inside one. */
function findRoot(paths: readonly string[]): string {
  const [outermost] = paths
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`) && !path.startsWith('__MACOSX/'))
    .sort((a, b) => a.length - b.length);
  if (outermost === undefined) throw new Refusal(refusals.notABackup);
  return outermost.slice(0, -MANIFEST_PATH.length);
}

/** Reads the directory and the manifest, and refuses whatever those show to be unusable. */
export async function openBackup(file: FileReader, upgrades = UPGRADES): Promise<OpenBackup> {
  const entries = await readDirectory(file);
  const root = findRoot([...entries.keys()]);
  function entry(path: string): ZipEntry {
    const found = entries.get(root + path);
    if (!found) throw damaged(damage.missing(path));
    return found;
  }

  const json = await readJson(file, entry(MANIFEST_PATH));
  const head = manifestHead.safeParse(json).data;
  if (!head) throw new Refusal(refusals.notABackup);
  if (head.version > newestVersion(upgrades)) throw new Refusal(refusals.newer);
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw damaged(damage.unreadable(MANIFEST_PATH));

  requireCountsFit(manifest.counts);
  const contents = [...entries.values()].filter(
    ({ path }) => path.startsWith(`${root}data/`) || path.startsWith(`${root}files/`),
  );
  requireTotalFits(contents.reduce((sum, { size }) => sum + size, 0));
  return { file, manifest, entry, upgrades: upgrades.slice(manifest.version - 1) };
}
