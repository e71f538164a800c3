import type { Guess } from '@/core/search/results';

export function GuessNotice(_props: {
  guess: Guess;
  typed: string;
  onAccept: (text: string) => void;
}): null {
  return null;
}
