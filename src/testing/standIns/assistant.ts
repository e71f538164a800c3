import type { Answer, AssistRequest, CreditsRequest } from '@/core/assist/wire';
import type { Assistant, NoAnswer } from '@/services/assistant/types';

interface AssistantStandIn extends Assistant {
  /** What every call is answered from. */
  reply: Answer | NoAnswer;
  sent: (CreditsRequest | AssistRequest)[];
}

export function createAssistantStandIn(): AssistantStandIn {
  const standIn: AssistantStandIn = {
    hasServer: true,
    reply: { error: 'unreachable' },
    sent: [],
    async credits(request) {
      standIn.sent.push(request);
      return standIn.reply.balance ?? { error: 'unreachable' };
    },
    async assist(request) {
      standIn.sent.push(request);
      return standIn.reply;
    },
  };
  return standIn;
}
