import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import {
  extractJsonMiddleware,
  generateText,
  NoObjectGeneratedError,
  NoOutputGeneratedError,
  Output,
  wrapLanguageModel,
  type UserContent,
} from 'ai';

import { ANSWER_SHAPES, briefFor } from './briefs';
import type { Model, Question } from './types';

function evidence({ text, file }: Question): UserContent {
  const parts: UserContent = [{ type: 'text', text: JSON.stringify({ item: text || null }) }];
  // The SDK would encode bytes at many times their size. Base64 has no colon, so it is never a URL.
  if (file) parts.push({ type: 'file', mediaType: file.mime, data: file.data });
  return parts;
}

export function createCompatibleModel(baseURL: string, name: string, apiKey?: string): Model {
  const endpoint = createOpenAICompatible({
    name: 'endpoint',
    baseURL,
    apiKey,
    supportsStructuredOutputs: true,
  });
  // Small self-hosted models often put their JSON in a Markdown fence.
  const model = wrapLanguageModel({ model: endpoint(name), middleware: extractJsonMiddleware() });

  return {
    isStandIn: false,
    async ask(question, abortSignal) {
      try {
        const { output } = await generateText({
          model,
          system: briefFor(question.task, question.currency),
          messages: [{ role: 'user', content: evidence(question) }],
          output: Output.object({ schema: ANSWER_SHAPES[question.task] }),
          // A retry would be a model call that the daily cap never saw.
          maxRetries: 0,
          abortSignal,
        });
        return output;
      } catch (error) {
        const isUnreadable =
          NoObjectGeneratedError.isInstance(error) || NoOutputGeneratedError.isInstance(error);
        if (isUnreadable) return null;
        throw error;
      }
    },
  };
}
