import type { ReactNode } from 'react';

import { ProfileDetails } from '@/components/screens/account/ProfileDetails';
import { ProfileSettings } from '@/components/screens/account/ProfileSettings';
import { RoleLinks } from '@/components/screens/account/RoleLinks';
import { SignOutSection } from '@/components/screens/account/SignOutSection';
import { Avatar } from '@/components/ui/Avatar';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/hooks/session/useSession';

export default function ProfileTab(): ReactNode {
  const { fullName, position } = useSession().employee;
  return (
    <TabScreen
      title={fullName}
      subtitle={position || undefined}
      leading={<Avatar fullName={fullName} isLarge />}
    >
      <ScrollContent>
        <RoleLinks />
        <ProfileDetails />
        <ProfileSettings />
        <SignOutSection />
      </ScrollContent>
    </TabScreen>
  );
}
