import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  /** With its extension. */
  name: string;
  type: string;
  bytes: Uint8Array;
}

const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

/** The receiving app may read a file after the share sheet closes, so it stays until this is called. */
export function clearSharedFiles(): void {
  const folder = outgoing();
  if (folder.exists) folder.delete();
}

export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  clearSharedFiles();
  const file = new File(outgoing(), name.replace(/[^\p{L}\p{M}\p{N}_.-]+/gu, '-'));
  file.create({ intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}

/** `page` is in points, and A4 unless given. */
export async function sharePdf(
  name: string,
  html: string,
  page: Pick<FilePrintOptions, 'width' | 'height' | 'margins'> = { width: 595, height: 842 },
): Promise<void> {
  // Android would otherwise scale the page's text by the phone's font size.
  const printed = new File((await printToFileAsync({ html, textZoom: 100, ...page })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${name}.pdf`, type: 'application/pdf', bytes });
}

export async function shareText(name: string, text: string): Promise<void> {
  await Share.share({ title: name, message: text });
}
