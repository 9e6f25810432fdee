import { Group, GroupRow } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { open } from '@/navigation/open';
import { screensOf } from '@/navigation/screens';
import { useWorkspace } from '@/providers/workspace';

export function MoreScreen() {
  const screens = screensOf(useWorkspace().membership);
  const groups = new Set(screens.flatMap(({ group }) => group ?? []));
  return (
    <Page title="More">
      {[...groups].map((heading) => (
        <Group key={heading} title={heading}>
          {screens
            .filter(({ group }) => group === heading)
            .map(({ name, icon, title }) => (
              <GroupRow key={name} icon={icon} title={title} onPress={() => open(name)} />
            ))}
        </Group>
      ))}
    </Page>
  );
}
