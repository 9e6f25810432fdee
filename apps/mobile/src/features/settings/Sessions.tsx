import { authApi, formatMoment } from '@companion/core';

import { Loaded } from '@/components/feedback/Loaded';
import { Pill } from '@/components/feedback/Notice';
import { RequestButton } from '@/components/form/RequestButton';
import { Group, GroupRow, Section } from '@/components/layout/Group';
import { useRead } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';

export function Sessions() {
  const { timeZone } = useWorkspace().membership.tenant;
  const read = useRead(authApi.sessions, { query: { limit: 200 } });
  return (
    <>
      <Section>Signed-in devices</Section>
      <Loaded read={read}>
        {({ items }) => (
          <Group>
            {items.map(({ id, deviceName, lastSeenAt, current }) => (
              <GroupRow
                key={id}
                icon="phone-portrait-outline"
                title={deviceName}
                subtitle={`Last seen ${formatMoment(lastSeenAt, timeZone)}`}
              >
                {current ? (
                  <Pill tone="action" label="This device" />
                ) : (
                  <RequestButton
                    compact
                    look="danger"
                    label="Revoke"
                    name={`revoke-${id}`}
                    route={authApi.revokeSession}
                    input={{ params: { id } }}
                    done={`${deviceName} is signed out.`}
                  />
                )}
              </GroupRow>
            ))}
          </Group>
        )}
      </Loaded>
    </>
  );
}
