import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const FEEDBACK_LENGTH = { min: 10, max: 1000 };

/** Characters as a person counts them: a family emoji is one. */
export const feedbackLength = (text: string): number =>
  countGraphemes(text.trim());

export const feedbackSchema = z.object({
  id: z.string().min(1).max(100),
  category: z.enum(['route', 'status', 'position', 'station', 'other']),
  text: z.string().refine(text => {
    const length = feedbackLength(text);
    return length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max;
  }, `Expected ${FEEDBACK_LENGTH.min} to ${FEEDBACK_LENGTH.max} characters`),
  appVersion: z.string().max(50).optional(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
