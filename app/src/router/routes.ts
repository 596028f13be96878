import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Programme: undefined;
  Planner: undefined;
  Venues: undefined;
  Info: undefined;
  Members: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Film: { id: string };
  Event: { id: string };
  Venue: { id: string };
  DirectorFilms: { name: string };
  SectionFilms: { id: string };
  Missing: undefined;
};

export type PageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
