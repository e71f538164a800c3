import { strFromU8 } from 'fflate';

import { isWithinBounds } from '@/core/backup/bounds';
import {
  MANIFEST_PATH,
  manifestHead,
  manifestSchema,
  newestVersion,
  partPath,
  RECORD_KINDS,
  UPGRADES,
  type Manifest,
  type RecordKind,
  type Upgrade,
} from '@/core/backup/format';
import { Refusal } from '@/core/refusal';
import {
  damaged,
  requireCountsFit,
  requireManifestFits,
  requirePartFits,
  requireTotalFits,
} from '@/formats/backupRefusals';
import { readDirectory, type ZipEntry } from '@/formats/zip/directory';
import { readEntry } from '@/formats/zip/reader';
import { joinChunks } from '@/formats/zip/writer';
import { backupCopy } from '@/i18n/backup';
import type { FileReader } from '@/services/files/types';

const { damage, refusals } = backupCopy;

export interface OpenBackup {
  file: FileReader;
  manifest: Manifest;
  /** Those that its records still have to go through. */
  upgrades: readonly Upgrade[];
  /** By its path within the backup. */
  entry: (path: string) => ZipEntry | undefined;
  parts: { recordKind: RecordKind; entry: ZipEntry }[];
  unpackedBytes: number;
}

/** Undefined for an entry that is damaged, or is not JSON. */
export async function readJson(file: FileReader, entry: ZipEntry): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  if (!(await readEntry(file, entry, async (chunk) => void chunks.push(chunk)))) return undefined;
  try {
    return JSON.parse(strFromU8(joinChunks(chunks)));
  } catch {
    return undefined;
  }
}

/** The outermost one, since a backup may have been zipped again inside a folder. */
function findManifest(entries: readonly ZipEntry[]): ZipEntry {
  const [outermost] = entries
    .filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`) && !path.startsWith('__MACOSX/'))
    .sort((a, b) => a.path.length - b.path.length);
  if (!outermost) throw new Refusal(refusals.notABackup);
  return outermost;
}

async function readManifest(file: FileReader, entry: ZipEntry, newest: number): Promise<Manifest> {
  requireManifestFits(entry.size);
  const json = await readJson(file, entry);
  if (json === undefined) throw damaged(damage.directory);
  const head = manifestHead.safeParse(json).data;
  if (!head) throw new Refusal(refusals.notABackup);
  if (head.version > newest) throw new Refusal(refusals.newer);
  // A device may have lost more files than a list holds. The manifest's size bounds those.
  const manifest =
    isWithinBounds({ ...json, missingFiles: null }) && manifestSchema.safeParse(json).data;
  if (!manifest) throw damaged(damage.directory);
  requireCountsFit(manifest.counts);
  return manifest;
}

function findParts(manifest: Manifest, entryAt: OpenBackup['entry']): OpenBackup['parts'] {
  const parts: OpenBackup['parts'] = [];
  for (const recordKind of RECORD_KINDS) {
    let kindBytes = 0;
    for (let number = 1; number <= (manifest.parts[recordKind] ?? 0); number += 1) {
      const entry = entryAt(partPath(recordKind, number));
      if (!entry) throw damaged(damage.missing(recordKind));
      kindBytes += entry.size;
      requirePartFits(recordKind, entry.size, kindBytes);
      parts.push({ recordKind, entry });
    }
  }
  return parts;
}

/** Reads the directory and the manifest, and refuses whatever those show to be unusable. */
export async function openBackup(file: FileReader, upgrades = UPGRADES): Promise<OpenBackup> {
  const entries = await readDirectory(file);
  const manifestEntry = findManifest([...entries.values()]);
  const root = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entry: OpenBackup['entry'] = (path) => entries.get(root + path);
  const manifest = await readManifest(file, manifestEntry, newestVersion(upgrades));
  const unpackedBytes = [...entries.values()]
    .filter(({ path }) => path.startsWith(`${root}data/`) || path.startsWith(`${root}files/`))
    .reduce((sum, { size }) => sum + size, 0);
  requireTotalFits(unpackedBytes);
  return {
    file,
    manifest,
    upgrades: upgrades.slice(manifest.version - 1),
    entry,
    parts: findParts(manifest, entry),
    unpackedBytes,
  };
}
