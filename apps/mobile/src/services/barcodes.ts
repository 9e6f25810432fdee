/** A phone's camera has its own decoder. */
export const prepareDecoder = async (): Promise<void> => undefined;
