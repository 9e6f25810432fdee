import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useWorkspace } from '@/providers/workspace';
import { useSession } from '@/stores/session';
import { RAISED, useColours } from '@/theme';

import { Text } from '../Text';

function Bubble({ message }: { message?: string }) {
  const look = { marginHorizontal: 16, padding: 12, borderRadius: 12, ...RAISED };
  return (
    <View role="status" style={[look, { backgroundColor: useColours().text }]}>
      <Text size="small" colour="page">
        {message}
      </Text>
    </View>
  );
}

const LOOKS: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Bubble message={text1} />,
};

export const Toasts = () => (
  <Toast config={LOOKS} swipeable={false} topOffset={useSafeAreaInsets().top + 8} />
);

/** Shows a brief message, unless the user has left this workspace meanwhile. */
export function useToast(): (message: string) => void {
  const { id } = useWorkspace().membership;
  return (message) => {
    if (useSession.getState().membershipId === id)
      Toast.show({ text1: message, visibilityTime: 2500, onPress: () => Toast.hide() });
  };
}
