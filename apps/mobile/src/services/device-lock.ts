import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Why this device cannot lock the app, if it cannot. */
export async function whyNoLock(): Promise<string | undefined> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.NONE
    ? "Set a passcode in this device's settings first."
    : undefined;
}

/** Asks for biometrics, and falls back to the device's passcode. */
export const confirmOwner = async (): Promise<boolean> =>
  (await authenticateAsync({ promptMessage: 'Unlock Business Companion' })).success;

/** Android hides the switcher's preview only together with screenshots. */
export function coverPreview(covered: boolean): Promise<void> {
  if (Platform.OS !== 'ios')
    return covered
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  return covered
    ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
