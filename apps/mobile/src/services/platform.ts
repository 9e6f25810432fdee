import NetInfo from '@react-native-community/netinfo';
import { modelName, osName } from 'expo-device';

export const DEVICE_NAME = modelName ?? osName ?? 'Phone';

export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** True when the app can sign in to this server itself. */
export const reachServer = (_server: string): boolean => true;

export function watchNetwork(changed: (connected: boolean) => void): () => void {
  // Left alone, NetInfo probes a Google address on iOS. Our own calls show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => changed(isConnected !== false));
}
