import { formatMoment, notificationsApi, type StaffNotification } from '@companion/core';

import { RequestButton } from '@/components/form/RequestButton';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { open } from '@/navigation/open';
import { useList, useRead } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';
import { useWrite } from '@/providers/writes';

import type { ScreenName } from '@/navigation/screens';

const SHOWN_ON: Record<StaffNotification['subjectType'], ScreenName> = {
  leave: 'leave',
  profile_change: 'profile',
  payslip: 'payslips',
  document: 'documents',
  task: 'tasks',
};

export function NotificationsScreen() {
  const { timeZone } = useWorkspace().membership.tenant;
  const listing = useList(notificationsApi.list, { query: {} });
  const unread = useRead(notificationsApi.unread, {}).value?.unread;
  const markRead = useWrite(notificationsApi.markRead, 'notification');

  function follow({ id, readAt, subjectType, subjectId }: StaffNotification): void {
    // If this fails, the notification simply stays unread.
    if (!readAt) void markRead.send({ params: { id } });
    open(SHOWN_ON[subjectType], { id: subjectId });
  }
  return (
    <List
      title="Notifications"
      listing={listing}
      empty={{
        icon: 'notifications-outline',
        message: 'Nothing yet – decisions, payslips, replies, documents and tasks appear here.',
      }}
      item={(notification) => (
        <ItemCard
          unclipped
          title={notification.title}
          subtitle={formatMoment(notification.createdAt, timeZone)}
          status={notification.readAt ? undefined : { tone: 'action', label: 'Unread' }}
          onPress={() => follow(notification)}
        />
      )}
    >
      {!!unread && (
        <RequestButton
          compact
          look="outlined"
          label="Mark all read"
          name="notifications"
          route={notificationsApi.markAllRead}
          input={{}}
        />
      )}
    </List>
  );
}
