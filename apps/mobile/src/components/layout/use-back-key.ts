import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `back` is given, Android's back key calls it instead of leaving the screen. */
export function useBackKey(back?: () => void): void {
  useEffect(() => {
    if (!back || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [back]);
}
