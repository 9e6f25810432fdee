import { CameraView, useCameraPermissions, type CameraViewProps } from 'expo-camera';
import { useEffect, useState, type Ref } from 'react';
import { AppState, Linking, Platform, View } from 'react-native';

import { Button } from '../Button';
import { Empty } from '../feedback/Empty';
import { Spinner } from '../feedback/Loaded';
import { Hint } from '../Text';

const CameraSettings = () =>
  Platform.OS === 'web' ? (
    <Hint style={{ textAlign: 'center' }}>
      Allow the camera in the browser&apos;s settings for this site, beside its address.
    </Hint>
  ) : (
    <Button look="outlined" label="Open settings" onPress={() => Linking.openSettings()} />
  );

interface Props extends CameraViewProps {
  ref?: Ref<CameraView>;
  /** What to do without a camera. */
  instead: string;
}

/** Asks for the camera and shows it, with its children beneath. If denied, it leads to the settings. */
export function Camera({ instead, children, ...view }: Props) {
  const [permission, , recheck] = useCameraPermissions({ request: true, get: false });
  const [broken, setBroken] = useState(false);
  const denied = permission?.granted === false;

  // Its user may be coming back from the settings.
  useEffect(() => {
    if (!denied) return undefined;
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheck();
    });
    return () => foreground.remove();
  }, [denied, recheck]);

  if (!permission) return <Spinner label="Starting the camera" />;
  if (denied || broken) {
    return (
      <View style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
        <Empty icon="camera-outline" message={`The camera is not available. ${instead}`} />
        <CameraSettings />
      </View>
    );
  }
  return (
    <>
      <CameraView {...view} onMountError={() => setBroken(true)} />
      {children}
    </>
  );
}
