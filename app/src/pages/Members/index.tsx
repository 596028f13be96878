import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { Covering } from '@/router/Covering';
import type { MembersRoutes } from '@/router/routes';
import { STACK_OPTIONS } from '@/router/stackOptions';

import { DirectoryPage } from './Directory';
import { ForgotPasswordPage } from './ForgotPassword';
import { HomePage } from './Home';
import { MemberPage } from './Member';
import { MyProfilePage } from './MyProfile';
import { RequestsPage } from './Requests';
import { SalesPage } from './Sales';
import { SetPasswordPage } from './SetPassword';
import { MembersData } from './shared/MembersData';
import { useSignIn } from './shared/useSignIn';
import { ThreadPage } from './Thread';
import { ThreadsPage } from './Threads';

// From this one entry too, because the web build loads at once whatever two lazy parts share.
export { SalesBlock } from './Sales/SalesBlock';

const Stack = createNativeStackNavigator<MembersRoutes>();

const layout = ({ children }: { children: ReactElement }): ReactElement => (
  <Covering>{children}</Covering>
);

/** The Members tab. A member's pages exist only while they are signed in and accredited. */
export function MembersPage(): ReactNode {
  const { isKnown, token } = useSignIn();
  if (!isKnown) return null;

  return (
    <MembersData>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={layout}>
        <Stack.Screen name="MembersHome" component={HomePage} options={{ presentation: 'card' }} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordPage} />
        <Stack.Screen name="SetPassword" component={SetPasswordPage} />
        {token !== undefined && (
          <Stack.Group navigationKey={token}>
            <Stack.Screen name="MyProfile" component={MyProfilePage} />
            <Stack.Screen name="Directory" component={DirectoryPage} />
            <Stack.Screen name="Member" component={MemberPage} />
            <Stack.Screen name="Requests" component={RequestsPage} />
            <Stack.Screen name="Threads" component={ThreadsPage} />
            <Stack.Screen name="Thread" component={ThreadPage} />
            <Stack.Screen name="Sales" component={SalesPage} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </MembersData>
  );
}
