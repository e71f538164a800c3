import type { ItemQuery, Subject, Comparison } from '@/core/query/query';
import type { SubjectType } from '@/core/query/subjects';

/** What is typed so far: a comparison, nothing (null), or something that its field explains is wrong. */
export type Attempt = Comparison | null | 'invalid';

export interface EditorProps {
  query: ItemQuery;
  subject: Subject;
  type: SubjectType;
  /** The subject in words. */
  name: string;
  comparison: Comparison | undefined;
  onChange: (attempt: Attempt) => void;
}
