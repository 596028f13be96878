import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { LiveProgramme } from '../programme/live';
import type { Services } from '../services';
import { answerError, ApiError } from './errors';
import { ANY_ORIGIN, securityHeaders } from './headers';
import { loggerOptions, logResponse, type LogStream } from './logging';
import { ROUTES } from './routes';
import { httpServer } from './server';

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
  const commonHeaders = securityHeaders(config);
  const programme: LiveProgramme = new LiveProgramme(db, err =>
    app.log.error({ err }, 'cannot read the programme'),
  );
  const app = Fastify({
    logger: loggerOptions(config.logLevel, options.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: answerError,
    routerOptions: { maxParamLength: 1_000 },
    serverFactory: route => httpServer(route, programme, commonHeaders),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'notFound', 'There is nothing at this address.');
  });
  app.addHook('onResponse', logResponse);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(commonHeaders);
    done();
  });
  app.decorate('programme', programme);
  await app.register(cors, {
    origin: ANY_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7_200,
  });

  options.prepare?.(app);
  for (const routes of ROUTES) await app.register(routes, services);
  return app;
}

export type App = Awaited<ReturnType<typeof buildApp>>;
