import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';
import { RAISED, useColours } from '@/theme';

import { open } from './open';
import { isScreen, screensOf, tabOf } from './screens';

interface TabProps {
  screen: ReturnType<typeof screensOf>[number];
  active: boolean;
  shape: 'plain' | 'raised' | 'side';
}

function Tab({ screen: { name, title, icon, activeIcon = icon }, active, shape }: TabProps) {
  const colours = useColours();
  const ink = active ? 'action' : 'quiet';
  const glyph = active ? activeIcon : icon;
  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-selected={active}
      onPress={() => open(name)}
      style={({ pressed }) => [
        { alignItems: 'center', opacity: pressed ? 0.6 : 1 },
        shape === 'side'
          ? { flexDirection: 'row', gap: 12, minHeight: 48, paddingLeft: 12, borderRadius: 12 }
          : { flex: 1, gap: 2, minHeight: 58, paddingBottom: 6, justifyContent: 'flex-end' },
        shape === 'side' && active && { backgroundColor: colours.actionFill },
      ]}
    >
      {shape === 'raised' ? (
        <View
          style={[
            { marginTop: -8, padding: 10, borderRadius: 22, backgroundColor: colours.action },
            RAISED,
          ]}
        >
          <Icon name={glyph} size={22} colour="onAction" />
        </View>
      ) : (
        <Icon name={glyph} size={24} colour={ink} />
      )}
      <Text
        size={shape === 'side' ? 'strong' : 'label'}
        colour={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Pressable>
  );
}

/** Bottom tabs, with POS raised when it is the middle one, or a sidebar on a wide screen. */
export function TabBar({ current, side }: { current: string; side: boolean }) {
  const { membership } = useWorkspace();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const tabs = screensOf(membership).filter(({ activeIcon }) => activeIcon);
  const raised = tabs[(tabs.length - 1) / 2]?.name === 'pos';
  const lit = isScreen(current) && tabOf(membership, current);
  return (
    <View
      role="tablist"
      style={[
        { backgroundColor: colours.card, borderColor: colours.border },
        side
          ? { width: 168, gap: 4, padding: 12, paddingTop: insets.top + 12, borderRightWidth: 1 }
          : { flexDirection: 'row', paddingBottom: insets.bottom, borderTopWidth: 1 },
      ]}
    >
      {tabs.map((screen) => (
        <Tab
          key={screen.name}
          screen={screen}
          active={screen.name === lit}
          shape={side ? 'side' : raised && screen.name === 'pos' ? 'raised' : 'plain'}
        />
      ))}
    </View>
  );
}
