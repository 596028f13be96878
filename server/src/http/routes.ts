import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { programmeRoutes } from '../programme/routes';
import type { Services } from '../services';

/** A Fastify plugin: its hooks and content parsers apply to its own routes only. */
export type Routes = FastifyPluginAsyncZod<Services>;

export const ROUTES: Routes[] = [programmeRoutes];
