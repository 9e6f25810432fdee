/** Left alone, expo-camera fetches its decoder from a CDN. The build serves this copy. */
const OWN_COPY = { locateFile: (name: string) => `/${name}` };

export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: OWN_COPY, fireImmediately: true });
  } catch (error) {
    // Otherwise the failure is remembered, and opening the scanner again would not retry.
    purgeZXingModule();
    throw error;
  }
}
