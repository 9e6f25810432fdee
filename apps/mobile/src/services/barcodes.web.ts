/** Left alone, expo-camera fetches its decoder from a CDN. The build serves this copy. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });
}
