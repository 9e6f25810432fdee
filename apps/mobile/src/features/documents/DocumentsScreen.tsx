import { businessDay, documentsApi, formatDay } from '@companion/core';
import { View } from 'react-native';

import { Waiting } from '@/components/feedback/Loaded';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Heading } from '@/components/layout/Page';
import { PdfFile } from '@/components/pdf/PdfFile';
import { useList, useRead } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';

function DocumentPage({ id }: { id: string }) {
  const read = useRead(documentsApi.get, { params: { id } });
  const title = read.value?.title;
  return (
    <View style={{ flex: 1 }}>
      <View style={{ paddingHorizontal: 16, paddingTop: 8 }}>
        <Heading title={title ?? 'Document'} />
      </View>
      {title ? (
        <PdfFile route={documentsApi.file} id={id} title={title} />
      ) : (
        <Waiting read={read} />
      )}
    </View>
  );
}

export function DocumentsScreen() {
  const { timeZone } = useWorkspace().membership.tenant;
  const { opens } = useChoice();
  const listing = useList(documentsApi.list, { query: {} });
  return (
    <ListDetail
      hint="Choose a document to read it."
      detail={(id) => <DocumentPage id={id} />}
      list={
        <List
          title="Documents"
          listing={listing}
          empty={{
            icon: 'folder-outline',
            message: 'No documents yet – those that the office shares with you appear here.',
          }}
          item={({ id, title, employeeId, createdAt }) => (
            <ItemCard
              title={title}
              subtitle={formatDay(businessDay(createdAt, timeZone))}
              status={
                employeeId
                  ? { tone: 'action', label: 'Personal' }
                  : { tone: 'quiet', label: 'All staff' }
              }
              {...opens(id)}
            />
          )}
        />
      }
    />
  );
}
