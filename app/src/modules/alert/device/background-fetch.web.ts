/** A closed page runs nothing. What it missed is collected when it is next opened. */
export function runInBackground(_task: () => Promise<unknown>): void {}
