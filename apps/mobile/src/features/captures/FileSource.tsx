import { useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Camera } from '@/components/pickers/Camera';
import { pickFile, pickPhoto, takePhoto, type Picked, type PickedFile } from '@/services/picking';

import type { CameraView } from 'expo-camera';

const VIEWFINDER = { minHeight: 380, borderRadius: 16, overflow: 'hidden' } as const;

/** The three ways to get a file. The pickers stay on offer when the camera is denied. */
export function FileSource({ onFile }: { onFile: (file: PickedFile) => void }) {
  const camera = useRef<CameraView>(null);
  const [lens, setLens] = useState<'closed' | 'opening' | 'ready'>('closed');
  const [busy, setBusy] = useState<'camera' | 'photo' | 'file'>();
  const [problem, setProblem] = useState<string>();

  async function get(source: typeof busy, pick: () => Promise<Picked>): Promise<void> {
    setProblem(undefined);
    setBusy(source);
    const picked = await pick();
    setBusy(undefined);
    if (picked?.ok) onFile(picked.value);
    else setProblem(picked?.problem);
  }
  const shoot = async (): Promise<Picked> =>
    camera.current ? takePhoto(camera.current) : undefined;

  return (
    <>
      {lens === 'closed' ? (
        <Button icon="camera-outline" label="Use the camera" onPress={() => setLens('opening')} />
      ) : (
        <Camera
          ref={camera}
          instead="Choose a photo or a file instead."
          style={VIEWFINDER}
          onCameraReady={() => setLens('ready')}
        >
          <Button
            icon="camera"
            label="Take the photo"
            disabled={lens !== 'ready'}
            busy={busy === 'camera'}
            onPress={() => get('camera', shoot)}
          />
        </Camera>
      )}
      <Button
        look="outlined"
        icon="image-outline"
        label="Choose a photo"
        busy={busy === 'photo'}
        onPress={() => get('photo', pickPhoto)}
      />
      <Button
        look="outlined"
        icon="document-outline"
        label="Choose a file"
        busy={busy === 'file'}
        onPress={() => get('file', pickFile)}
      />
      <Notice>{problem}</Notice>
    </>
  );
}
