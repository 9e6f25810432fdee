import { formatDay, formatMoment, plural, tasksApi, type Task } from '@companion/core';
import { differenceInCalendarDays, parseISO } from 'date-fns';

import { LoadedPage } from '@/components/feedback/Loaded';
import { Pill, type Status } from '@/components/feedback/Notice';
import { RequestButton } from '@/components/form/RequestButton';
import { Card, Fact } from '@/components/layout/Card';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Text } from '@/components/Text';
import { useList, useRead } from '@/providers/reads';
import { useToday, useWorkspace } from '@/providers/workspace';

function standing({ status, dueDate }: Task, today: string): Status {
  if (status === 'done') return { tone: 'good', label: 'Done' };
  if (!dueDate || dueDate > today) return { tone: 'action', label: 'Open' };
  if (dueDate === today) return { tone: 'waiting', label: 'Due today' };
  const late = differenceInCalendarDays(parseISO(today), parseISO(dueDate));
  return { tone: 'bad', label: `${plural(late, 'day')} overdue` };
}

function TaskPage({ id }: { id: string }) {
  const today = useToday();
  const { timeZone } = useWorkspace().membership.tenant;
  return (
    <LoadedPage
      read={useRead(tasksApi.get, { params: { id } })}
      title="Task"
      aside={(task) => <Pill {...standing(task, today)} />}
    >
      {({ title, status, dueDate, createdAt, doneAt }) => (
        <>
          <Card>
            <Text size="strong">{title}</Text>
            <Fact label="Due">{dueDate && formatDay(dueDate)}</Fact>
            <Fact label="Given">{formatMoment(createdAt, timeZone)}</Fact>
            <Fact label="Done">{doneAt && formatMoment(doneAt, timeZone)}</Fact>
          </Card>
          <RequestButton
            look={status === 'open' ? 'filled' : 'outlined'}
            label={status === 'open' ? 'Mark done' : 'Mark not done'}
            name={`task-${id}`}
            route={tasksApi.setStatus}
            input={{ params: { id }, body: { status: status === 'open' ? 'done' : 'open' } }}
          />
        </>
      )}
    </LoadedPage>
  );
}

export function TasksScreen() {
  const today = useToday();
  const { opens } = useChoice();
  const listing = useList(tasksApi.list, { query: {} });
  return (
    <ListDetail
      hint="Choose a task to mark it done."
      detail={(id) => <TaskPage id={id} />}
      list={
        <List
          title="Tasks"
          listing={listing}
          empty={{
            icon: 'checkbox-outline',
            message: 'No tasks yet – those that the office gives you appear here.',
          }}
          item={(task) => (
            <ItemCard
              title={task.title}
              subtitle={task.dueDate ? `Due ${formatDay(task.dueDate)}` : 'No due date'}
              status={standing(task, today)}
              {...opens(task.id)}
            />
          )}
        />
      }
    />
  );
}
