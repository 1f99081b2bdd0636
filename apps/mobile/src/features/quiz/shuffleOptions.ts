import type { QuestionResponse } from '../../api/generated/endpoints.schemas';

export interface ShuffledQuestion {
  prompt: string;
  /** `index` is the option's position in the server's order. */
  options: { text: string; index: number }[];
}

export function shuffleOptions({ prompt, options }: QuestionResponse): ShuffledQuestion {
  return {
    prompt,
    options: options
      .map((text, index) => ({ text, index, sortKey: Math.random() }))
      .sort((first, second) => first.sortKey - second.sortKey),
  };
}
