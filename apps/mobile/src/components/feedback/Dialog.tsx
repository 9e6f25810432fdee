import { ScrollView } from 'react-native';

import { useColours } from '@/theme';

import { Button } from '../Button';
import { Card } from '../layout/Card';
import { Overlay } from '../layout/Overlay';
import { Text } from '../Text';

import type { PropsWithChildren } from 'react';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question, open while it is mounted. Its children are the answers besides Cancel. */
export function Dialog({ title, message, cancelLabel = 'Cancel', onCancel, children }: Props) {
  const { scrim, fieldBorder } = useColours();
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView
        style={{ backgroundColor: scrim }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}
      >
        <Card
          style={{
            width: '100%',
            maxWidth: 400,
            alignSelf: 'center',
            gap: 12,
            borderColor: fieldBorder,
          }}
        >
          <Text size="title" role="heading">
            {title}
          </Text>
          {!!message && <Text colour="secondary">{message}</Text>}
          {children}
          <Button look="plain" label={cancelLabel} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Overlay>
  );
}
