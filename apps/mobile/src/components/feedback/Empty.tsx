import { View } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface EmptyProps {
  icon: IconName;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'> | false;
}

export function Empty({ icon, message, action }: EmptyProps) {
  return (
    <View style={{ alignItems: 'center', gap: 12, padding: 32 }}>
      <Icon name={icon} size={40} />
      <Text colour="quiet" style={{ textAlign: 'center' }}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
