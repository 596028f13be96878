import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MembersRoutes = {
  MembersHome: undefined;
  ForgotPassword: undefined;
  SetPassword: { token?: string } | undefined;
  MyProfile: undefined;
  Directory: undefined;
  Member: { id: string };
  Requests: undefined;
  Threads: undefined;
  Thread: { id: string };
  Sales: undefined;
};

export type TabRoutes = {
  Programme: undefined;
  Planner: undefined;
  Venues: undefined;
  Info: undefined;
  Members: NavigatorScreenParams<MembersRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Film: { id: string };
  Event: { id: string };
  Venue: { id: string };
  Article: { id: string };
  DirectorFilms: { name: string };
  SectionFilms: { id: string };
  Missing: undefined;
};

export type PageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
