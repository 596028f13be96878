import type { LinkingOptions } from '@react-navigation/native';

import { linkPrefixes, openingLink } from '@/services/links';

import type { RootRoutes } from './routes';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: linkPrefixes(),
  getInitialURL: openingLink,
  config: {
    // Back from a page that a link opened leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Programme: '',
          Planner: 'planner',
          Venues: 'venues',
          Info: 'info',
          Members: {
            path: 'members',
            initialRouteName: 'MembersHome',
            screens: {
              MembersHome: '',
              ForgotPassword: 'forgot-password',
              SetPassword: 'set-password',
              MyProfile: 'profile',
              Directory: 'directory',
              Member: 'directory/:id',
              Requests: 'requests',
              Threads: 'messages',
              Thread: 'messages/:id',
              Sales: 'sales',
            },
          },
        },
      },
      Film: 'film/:id',
      Event: 'event/:id',
      Venue: 'venue/:id',
      Article: 'info/:id',
      DirectorFilms: 'director/:name',
      SectionFilms: 'section/:id',
      Missing: '*',
    },
  },
};
