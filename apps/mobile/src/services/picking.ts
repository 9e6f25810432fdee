import { CAPTURE_TYPES, fail, ok, sizeRefusal, type Capture, type Result } from '@companion/core';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deleteCopy, readCopy, releaseImage, sizeOfCopy } from './copies';

import type { CameraView } from 'expo-camera';

/** A limit on area, not on a side, so that a long till roll stays readable. */
const MOST_PIXELS = 4_000_000;

export interface PickedFile {
  name: string;
  type: Capture['type'];
  bytes: Uint8Array;
}

/** Nothing, if its user chose nothing. */
export type Picked = Result<PickedFile> | undefined;

interface Copy {
  uri: string;
  name: string;
  mimeType?: string;
}

async function shrink({ uri, name, mimeType }: Copy): Promise<PickedFile> {
  // As a JPEG, a transparent page would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];
  try {
    let image = await context.renderAsync();
    images.push(image);
    const scale = Math.sqrt(MOST_PIXELS / (image.width * image.height));
    if (scale < 1) {
      image = await context.resize({ width: Math.floor(image.width * scale) }).renderAsync();
      images.push(image);
    }
    const saved = await image.saveAsync({ format, compress: 0.75 });
    const bytes = await readCopy(saved.uri).finally(() => deleteCopy(saved.uri));
    return { name, bytes, type: format === SaveFormat.PNG ? 'image/png' : 'image/jpeg' };
  } finally {
    images.forEach(releaseImage);
    context.release();
  }
}

/** Whether a PDF really is one is left to the server, which reads every file's true type. */
async function read(copy: Copy): Promise<Result<PickedFile>> {
  const { uri, name, mimeType } = copy;
  const refusal = sizeRefusal(await sizeOfCopy(uri));
  if (refusal) return fail(refusal.message);
  if (mimeType === 'application/pdf')
    return ok({ name, type: mimeType, bytes: await readCopy(uri) });
  if (!mimeType?.startsWith('image/')) return fail('Choose a PDF or an image.');
  return shrink(copy).then(ok, () => fail("That file's contents are not a readable image."));
}

async function take(source: () => Promise<Copy | undefined>): Promise<Picked> {
  try {
    const copy = await source();
    return copy && (await read(copy).finally(() => deleteCopy(copy.uri)));
  } catch {
    return fail('That could not be opened. Try again, or choose another file.');
  }
}

export const takePhoto = (camera: CameraView): Promise<Picked> =>
  take(async () => {
    const { uri } = await camera.takePictureAsync({ imageType: 'jpg' });
    return { uri, name: 'Photo', mimeType: 'image/jpeg' };
  });

export const pickPhoto = (): Promise<Picked> =>
  take(async () => {
    const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return (
      photo && {
        uri: photo.uri,
        name: photo.fileName ?? 'Photo',
        mimeType: photo.mimeType ?? 'image/jpeg',
      }
    );
  });

export const pickFile = (): Promise<Picked> =>
  take(
    async () => (await getDocumentAsync({ type: [...CAPTURE_TYPES], base64: false })).assets?.[0],
  );
