/** A FeliCa card in the reader's field. */
export interface CardLink {
  /** The id of the card's transit system, where the platform has already selected it. */
  idm?: number[];
  /** Sends a command, given without its length byte. */
  exchange: (command: number[]) => Promise<number[]>;
}

export interface CardReader {
  isAvailable: () => Promise<boolean>;
  /** Waits for a card and runs `talk` with it. Undefined means that the wait was called off. */
  withCard: <T>(
    prompt: string,
    talk: (link: CardLink) => Promise<T>,
  ) => Promise<T | undefined>;
  cancel: () => void;
}
