import type { ItemQuery, Subject, Test } from '@/core/query/query';
import type { SubjectType } from '@/core/query/subjects';

/** What is typed so far: a test, nothing (null), or something that its field explains is wrong. */
export type Attempt = Test | null | 'invalid';

export interface EditorProps {
  query: ItemQuery;
  subject: Subject;
  type: SubjectType;
  /** The subject in words. */
  name: string;
  test: Test | undefined;
  onChange: (attempt: Attempt) => void;
}
