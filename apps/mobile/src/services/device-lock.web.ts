export const whyNoLock = async (): Promise<string | undefined> =>
  "A browser cannot ask for this device's passcode. Use the phone app, or lock the screen.";

export const confirmOwner = async (): Promise<boolean> => false;

export const coverPreview = async (_covered: boolean): Promise<void> => undefined;
