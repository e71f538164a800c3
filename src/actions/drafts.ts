import type { Draft } from '@/core/drafts';
import { deleteDraft, listDrafts, writeDraft } from '@/repositories/drafts';

import type { AppContext } from './context';
import { releaseFiles } from './files/release';

export function keepDraft({ db }: AppContext, draft: Draft): Promise<void> {
  return db.write((sql) => writeDraft(sql, draft));
}

export async function dropDraft(context: AppContext, id: string): Promise<void> {
  await releaseFiles(context, await context.db.write((sql) => deleteDraft(sql, id)));
}

/** The drafts that can be continued. Those of things that no longer exist are dropped. */
export async function collectDrafts(context: AppContext): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const { draft, isOrphan } of await context.db.read(listDrafts)) {
    if (isOrphan) await dropDraft(context, draft.id);
    else drafts.push(draft);
  }
  return drafts;
}
