import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { MembersRoutes } from '@/router/routes';

export type MembersPageProps<Name extends keyof MembersRoutes> = NativeStackScreenProps<
  MembersRoutes,
  Name
>;

export function useMembersNavigation(): NativeStackNavigationProp<MembersRoutes> {
  return useNavigation();
}
