import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { LiveProgramme } from '../programme/live';
import type { Services } from '../services';
import { answerError, ApiError } from './errors';
import { loggerOptions, logResponse, type LogStream } from './logging';
import { ROUTES } from './routes';

declare module 'fastify' {
  interface FastifyInstance {
    programme: LiveProgramme;
  }
}

export interface AppOptions {
  logStream?: LogStream;
  /** Runs before any route is added, for hooks that must see them all. */
  prepare?: (app: FastifyInstance) => void;
}

export async function buildApp(services: Services, options: AppOptions = {}) {
  const { config, db } = services;
  const app = Fastify({
    logger: loggerOptions(config.logLevel, options.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: answerError,
    routerOptions: { maxParamLength: 1_000 },
    requestTimeout: 120_000,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'notFound', 'There is nothing at this address.');
  });
  app.addHook('onResponse', logResponse);
  app.decorate(
    'programme',
    new LiveProgramme(db, err => app.log.error({ err }, 'cannot read the programme')),
  );
  await app.register(helmet, {
    // The web routes set the policy, which depends on the page that they send.
    contentSecurityPolicy: false,
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: config.publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  // Any origin may call: sign-ins travel as bearer tokens, which no browser adds by itself.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 7_200,
  });

  options.prepare?.(app);
  for (const routes of ROUTES) await app.register(routes, services);
  return app;
}

export type App = Awaited<ReturnType<typeof buildApp>>;
