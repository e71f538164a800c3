import type { Assistant } from '@/services/assistant/types';

export function createAssistantStandIn(): Assistant {
  return {};
}
