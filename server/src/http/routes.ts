import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { memberRoutes } from '../members/routes';
import { programmeRoutes } from '../programme/routes';
import type { Services } from '../services';
import { stillRoutes } from '../stills/routes';
import { appLinkRoutes } from '../web/appLinks';
import { webRoutes } from '../web/routes';
import { healthRoutes } from './health';

/** A Fastify plugin: its hooks and content parsers apply to its own routes only. */
export type Routes = FastifyPluginAsyncZod<Services>;

export const ROUTES: Routes[] = [
  healthRoutes,
  programmeRoutes,
  memberRoutes,
  stillRoutes,
  appLinkRoutes,
  webRoutes,
];
