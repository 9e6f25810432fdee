import { Switch } from 'react-native';

import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { CloseShift } from '@/features/pos';
import { useWorkspace } from '@/providers/workspace';
import { setAmountsHidden, useAmountsHidden } from '@/stores/session';
import { useColours } from '@/theme';

export function MoreScreen() {
  const { userId } = useWorkspace().membership;
  const hidden = useAmountsHidden();
  const colours = useColours();
  return (
    <Page title="More">
      <CloseShift />
      <Card>
        <Row>
          <Text>Hide amounts</Text>
          <Switch
            trackColor={{ false: colours.quiet, true: colours.action }}
            aria-label="Hide amounts"
            value={hidden}
            onValueChange={(on) => setAmountsHidden(userId, on)}
          />
        </Row>
        <Text size="small" colour="quiet">
          Shows •••• in place of money until you tap it.
        </Text>
      </Card>
    </Page>
  );
}
