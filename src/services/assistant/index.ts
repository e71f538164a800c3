import { createHttpAssistant } from './httpAssistant';
import type { Assistant } from './types';

export function createAssistant(): Assistant {
  return createHttpAssistant(process.env.EXPO_PUBLIC_ASSIST_URL ?? '');
}
