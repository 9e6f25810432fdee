import { describeRefusal, plural, ruleBroken } from '@companion/core';
import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { useMoney } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { open } from '@/navigation/open';
import { useFromTill, useTill } from '@/providers/workspace';
import { useColours, type Tone } from '@/theme';

import type { Standing } from '@companion/till';

const TICK_MS = 20_000;

function timeLeft(ms: number): string {
  const minutes = Math.max(1, Math.floor(ms / 60_000));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function describe(
  { blocked, msLeft, amountLeft, runningOut, lowAllocations }: Standing,
  online: boolean,
  money: (minor: number) => string,
): { tone: Tone; text: string } {
  if (blocked?.code === 'offline_disabled' && !online)
    return { tone: 'bad', text: 'Offline · this register sells online only. Reconnect to sell.' };
  if (blocked && !online) return { tone: 'bad', text: `Offline · ${describeRefusal(blocked)}` };
  if (blocked?.code === 'offline_disabled')
    return { tone: 'good', text: 'Online · this register sells online only' };
  if (blocked?.code === 'offline_window')
    return {
      tone: 'waiting',
      text: 'Online · the offline window has ended. A new shift renews it.',
    };
  if (blocked) return { tone: 'waiting', text: `Online · ${ruleBroken(blocked)}` };

  const left =
    timeLeft(msLeft) + (amountLeft === null ? '' : `, ${money(amountLeft).replace(' ', '\u00a0')}`);
  const low = lowAllocations > 0 ? `. ${plural(lowAllocations, 'allocation')} low` : '';
  const only = runningOut ? 'only ' : '';
  if (online)
    return {
      tone: only || low ? 'waiting' : 'good',
      text: `Online · ${only}${left} left to sell offline${low}`,
    };
  const text = `Offline · ${only}${left} left${low}`;
  return runningOut ? { tone: 'bad', text: `${text}. Reconnect soon.` } : { tone: 'waiting', text };
}

/** Whether the till is online and what is left of its offline authorization. It opens the shift. */
export function Banner() {
  const online = useTill(({ sync }) => sync.online);
  const [tick, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((ticks) => ticks + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const standing = useFromTill(
    ({ ledger: { usage, clock, shift } }) =>
      [tick, usage.offlineTotal, clock?.highWater, shift?.id, shift?.offlineStopped].join(),
    (till) => till.standing(),
  );
  const { tone, text } = describe(standing, online, useMoney());
  const fill = useColours()[`${tone}Fill`];
  return (
    <Pressable
      role="button"
      aria-label={`This shift. ${text}`}
      onPress={() => open('shift')}
      style={({ pressed }) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 44,
        paddingVertical: 4,
        paddingHorizontal: 16,
        opacity: pressed ? 0.7 : 1,
        backgroundColor: fill,
      })}
    >
      <Icon
        name={online ? 'cloud-done-outline' : 'cloud-offline-outline'}
        size={18}
        colour={tone}
      />
      <Text size="small" colour={tone} style={{ flex: 1 }}>
        {text}
      </Text>
      <Text size="small" colour={tone} style={{ fontWeight: '600', flexShrink: 0 }}>
        Shift ›
      </Text>
    </Pressable>
  );
}
