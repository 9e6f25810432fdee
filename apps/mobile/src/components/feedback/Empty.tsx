import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useColours } from '@/theme';

import { Button, type IconName } from '../Button';
import { Text } from '../Text';

export function Empty({
  icon,
  message,
  retry,
}: {
  icon: IconName;
  message: string;
  retry?: () => unknown;
}) {
  return (
    <View style={{ alignItems: 'center', gap: 12, padding: 32 }}>
      <Ionicons name={icon} size={40} color={useColours().quiet} />
      <Text colour="quiet" style={{ textAlign: 'center' }}>
        {message}
      </Text>
      {retry && <Button label="Try again" onPress={retry} />}
    </View>
  );
}
