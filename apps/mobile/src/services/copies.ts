import { File } from 'expo-file-system';

import type { ImageRef } from 'expo-image-manipulator';

// The camera, the pickers and the shrinker each hand over a copy in the app's cache.

export const sizeOfCopy = async (uri: string): Promise<number> => new File(uri).size;

export const readCopy = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export function deleteCopy(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const releaseImage = (image: ImageRef): void => image.release();
