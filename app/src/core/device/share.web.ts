import type { ShareOutcome } from './share';

/** Copies the text where the browser has no share sheet. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share({ text });
      return 'shared';
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch (error) {
    const cancelled = error instanceof Error && error.name === 'AbortError';
    return cancelled ? 'shared' : 'failed';
  }
}
