// A copy is a `blob:` address, which holds its memory until it is revoked.

export const sizeOfCopy = async (uri: string): Promise<number> =>
  (await (await fetch(uri)).blob()).size;

export const readCopy = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const deleteCopy = (uri: string): void => URL.revokeObjectURL(uri);

export const releaseImage = ({ uri }: { uri: string }): void => deleteCopy(uri);
