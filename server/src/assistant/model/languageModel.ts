import { z } from 'zod';
import { postToEngine, type EngineSettings } from '../../engine';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

interface ModelRequest {
  messages: ModelMessage[];
  /** The JSON Schema that the answer should follow. */
  schema: object;
}

export interface LanguageModel {
  /** The model's answer as it wrote it, unchecked. */
  complete(request: ModelRequest, signal: AbortSignal): Promise<string>;
}

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string().nullish() }) })]),
});

/** Speaks to llama.cpp, Ollama, vLLM or any other server of `/v1/chat/completions`. */
export function createLanguageModel(settings: EngineSettings): LanguageModel {
  return {
    async complete({ messages, schema }, signal) {
      const reply = await postToEngine(settings, {
        path: 'chat/completions',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          model: settings.model,
          messages,
          temperature: 0.2,
          max_tokens: 400,
          response_format: { type: 'json_schema', json_schema: { name: 'answer', schema } },
        }),
        signal,
      });
      const [{ message }] = completionSchema.parse(reply).choices;
      // Some servers leave a reasoning model's thoughts in front of its answer.
      return (message.content ?? '').replace(/^.*<\/think>/s, '').trim();
    },
  };
}
