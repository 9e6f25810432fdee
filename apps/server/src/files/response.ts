import { fileTypeFromBuffer } from 'file-type';

/** A stored file is always a download, so a browser never runs it as a page of this server. */
export async function fileResponse(bytes: Uint8Array, name = 'file'): Promise<Response> {
  const type = await fileTypeFromBuffer(bytes);
  const fileName = encodeURIComponent(`${name}.${type?.ext ?? 'bin'}`);
  return new Response(new Uint8Array(bytes), {
    headers: {
      'Content-Type': type?.mime ?? 'application/octet-stream',
      'Content-Disposition': `attachment; filename*=UTF-8''${fileName.replaceAll("'", '%27')}`,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    },
  });
}
