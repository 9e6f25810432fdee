import { Image } from 'react-native';

import { useColours } from '@/theme';

const RUN = 8192;

/** Drawn from memory, so that a private capture leaves no file behind. */
function toDataUri(type: string, bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += RUN)
    binary += String.fromCharCode(...bytes.subarray(at, at + RUN));
  return `data:${type};base64,${btoa(binary)}`;
}

export function Picture({ type, bytes }: { type: string; bytes: Uint8Array }) {
  const uri = toDataUri(type, bytes);
  return (
    <Image
      accessibilityLabel="The captured image"
      resizeMode="contain"
      source={{ uri }}
      style={{
        width: '100%',
        aspectRatio: 1,
        maxHeight: 400,
        borderRadius: 16,
        backgroundColor: useColours().sunken,
      }}
    />
  );
}
