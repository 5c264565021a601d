import type { FastifyServerOptions } from 'fastify';
import { migrations } from './migrations';
import { createAccounts } from './modules/accounts';
import { createFood } from './modules/food';
import { createListings } from './modules/listings';
import { createMap } from './modules/map';
import { createMedia } from './modules/media';
import { createMerchantPages } from './modules/merchantPages';
import { createModeration } from './modules/moderation';
import { createNews } from './modules/news';
import { createNotifications } from './modules/notifications';
import { createOfficials } from './modules/officials';
import { createPharmacies } from './modules/pharmacies';
import { createPrivacy } from './modules/privacy';
import { createReviews } from './modules/reviews';
import { createRides } from './modules/rides';
import { createStories } from './modules/stories';
import { createTown, ensureExampleTown } from './modules/town';
import { createTownSetup } from './modules/townSetup';
import { createTrades } from './modules/trades';
import {
  openDatabase,
  type MediaStore,
  type Module,
  type Platform,
  type Settings,
  type SmsSender,
} from './platform';
import { unlessBackingUp } from './platform/backupHold';
import { serveApi } from './platform/http/api';
import { serveAppLinks } from './platform/http/appLinks';
import { securePages } from './platform/http/securePages';
import { createHttpServer } from './platform/http/server';
import { createWebApp } from './platform/http/webApp';
import { forgetOldAttempts } from './platform/idempotency';
import { createJobRunner } from './platform/jobs';
import { createLimits } from './platform/limits';
import { claimDatabase } from './platform/modes';
import { createRealtime, type RoomGuards } from './platform/realtime';
import { withDailyCap } from './platform/sms';

/** The parts that differ between a real server and a test's. */
export interface Adapters {
  settings: Settings;
  sms: SmsSender;
  mediaStore: MediaStore;
  /** The folder of the app's web build. */
  webFolder: string;
  now?: () => number;
  logger?: FastifyServerOptions['logger'];
}

export async function createApp({
  settings,
  sms,
  mediaStore,
  webFolder,
  now = Date.now,
  logger,
}: Adapters) {
  const server = await createHttpServer(settings, logger);
  const logError = (error: unknown) =>
    server.log.error(error instanceof Error ? error.stack : error);
  const db = await openDatabase(settings.database, migrations, logError);
  await db
    .write(async (tx) => {
      await claimDatabase(tx, settings);
      if (settings.isLocal) await ensureExampleTown(tx);
    })
    .catch(async (error: unknown) => {
      await db.close();
      throw error;
    });
  const realtime = await createRealtime(server.server, { db, settings }, logError);
  const limits = createLimits(now, settings.rateLimits);
  const platform: Platform = { db, now, limits, realtime, settings, log: server.log };
  const webApp = createWebApp(webFolder, settings);

  const accounts = createAccounts(platform, settings.isLocal ? sms : withDailyCap(sms, platform));
  const media = await createMedia(platform, mediaStore);
  const notifications = createNotifications(platform);
  const { notify } = notifications;
  const { profiles, signIn } = accounts;
  const content: Module[] = [
    createTown(platform),
    createTownSetup(platform),
    accounts,
    notifications,
    createOfficials(platform, profiles),
    createNews(platform, notify, webApp),
    createStories(platform),
    createPharmacies(platform, { notify }),
    createMap(platform),
    createReviews(platform),
    createFood(platform, { notify, profiles }),
    createTrades(platform, { notify, profiles }),
    createRides(platform, { notify }),
    createListings(platform, { webApp }),
    createMerchantPages(platform, { profiles }),
    { ...media, jobs: media.jobs?.map(unlessBackingUp) },
  ];
  const moderated = [
    ...content,
    createModeration(platform, { notify, profiles, modules: content }),
  ];
  const modules = [...moderated, createPrivacy(platform, { signIn, modules: moderated })];

  const { authenticate } = signIn;
  const endpoints = modules.flatMap((module) => module.endpoints);
  const rooms: RoomGuards = Object.fromEntries(
    modules.flatMap((module) => Object.entries(module.rooms ?? {})),
  );
  await serveApi(server, platform, authenticate, endpoints);
  realtime.accept(authenticate, rooms);
  // In a scope of their own, so that the API does not run the pages' hooks.
  await server.register(async (pages) => {
    await securePages(pages, webFolder, settings);
    for (const module of modules) module.pages?.(pages);
    serveAppLinks(pages, settings);
    await webApp.serve(pages);
  });

  const jobs = createJobRunner(platform, [
    ...modules.flatMap((module) => module.jobs ?? []),
    limits.forgetExpired,
    (tx) => forgetOldAttempts(tx, now()),
  ]);

  server.addHook('preClose', async () => realtime.hangUp());
  server.addHook('onClose', async () => {
    await jobs.stop();
    await realtime.close();
    await db.close();
  });
  await server.ready();
  return { server, db, jobs, modules };
}

export type App = Awaited<ReturnType<typeof createApp>>;
