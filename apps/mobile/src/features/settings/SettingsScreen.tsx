import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Group, GroupRow, Section, SwitchRow } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { Segments } from '@/components/Segments';
import { useLeaving } from '@/navigation/use-leaving';
import { setUserPreference } from '@/providers/api';
import { confirmOwner, whyNoLock } from '@/services/device-lock';
import { THEMES, usePreferences, useUserPreference } from '@/stores/preferences';
import { useSession } from '@/stores/session';

import { ChangePassword } from './ChangePassword';
import { Sessions } from './Sessions';

function DeviceLock() {
  const on = useUserPreference('deviceLockEnabled');
  const { data: obstacle, isPending } = useQuery({
    queryKey: ['device-lock'],
    queryFn: async () => (await whyNoLock()) ?? null,
  });
  /** Changing it either way needs the owner, so that it is known to work and cannot be slipped off. */
  async function change(enabled: boolean): Promise<void> {
    if (await confirmOwner()) setUserPreference('deviceLockEnabled', enabled);
  }
  return (
    <SwitchRow
      icon="finger-print-outline"
      title="Device lock"
      subtitle={obstacle ?? 'Asks to unlock at launch, and after 5 minutes in the background.'}
      value={on && !obstacle}
      disabled={isPending || !!obstacle}
      onChange={change}
    />
  );
}

export function SettingsScreen() {
  const user = useSession(({ account }) => account?.user);
  const theme = usePreferences((preferences) => preferences.theme);
  const { warning, signOut } = useLeaving();
  const [changing, setChanging] = useState(false);
  return (
    <Page title="Settings">
      <Group title="Privacy">
        <DeviceLock />
        <SwitchRow
          icon="eye-off-outline"
          title="Hide amounts"
          subtitle="Shows •••• in place of money. Tap one, or the eye above, to reveal a screen."
          value={useUserPreference('hideAmounts')}
          onChange={(on) => setUserPreference('hideAmounts', on)}
        />
      </Group>
      <Section>Theme</Section>
      <Segments
        label="Theme"
        options={THEMES}
        chosen={theme}
        choose={(chosen) => usePreferences.setState({ theme: chosen })}
      />
      <Sessions />
      <Group title="Account">
        <GroupRow icon="person-outline" title={user?.displayName ?? ''} subtitle={user?.email} />
        <GroupRow icon="key-outline" title="Change password" onPress={() => setChanging(true)} />
        <GroupRow icon="log-out-outline" title="Sign out" onPress={signOut} />
      </Group>
      {changing && <ChangePassword onClose={() => setChanging(false)} />}
      {warning}
    </Page>
  );
}
