import type { CommandContext } from '../cli/context';
import { databaseOf, describeDatabase } from '../db/open';
import { currentFeed, previousFeed, withdrawProgramme } from '../programme/store';
import { Refusal } from '../refusal';
import { changesBetween } from './changes';
import { prepareFeed, publishFeed } from './prepare';
import { reportOf, summaryOf } from './report';
import { editionRisk, removalRisk } from './risks';
import { readSource } from './source';

export interface PublishingOptions {
  yes?: boolean;
  all?: boolean;
}

export async function check(path: string, options: PublishingOptions, context: CommandContext) {
  const { feed, risk } = await review(path, { ...options, isTrial: true }, context);
  if (risk) context.print(`${risk}\nPublishing will ask for confirmation.`);
  context.print(`No problems in ${summaryOf(feed)}. Nothing was published.`);
}

export async function publish(path: string, options: PublishingOptions, context: CommandContext) {
  const { services, feed, published, risk } = await review(path, options, context);
  if (feed.meta.version === published?.meta.version) return;
  await confirm(risk, options, context);
  await publishFeed(services, feed, published?.meta.version);
  context.print(`Published ${summaryOf(feed)}.`);
  if (!published) context.print(`It is in ${describeDatabase(databaseOf(services.config))}.`);
}

export async function rollback(options: PublishingOptions, context: CommandContext) {
  const { db } = await context.services({ create: false });
  const [published, previous] = [await currentFeed(db), await previousFeed(db)];
  if (!published || !previous) throw new Refusal('There is no earlier programme to go back to.');
  reportOf(changesBetween(published, previous), options.all).forEach(line => context.print(line));
  await confirm(editionRisk(published, previous), options, context);
  await withdrawProgramme(db, published.meta.version);
  context.print(`Restored ${summaryOf(previous)}.`);
}

async function review(
  path: string,
  { all, isTrial = false }: PublishingOptions & { isTrial?: boolean },
  context: CommandContext,
) {
  const source = await readSource(path);
  const services = await context.services({ create: !isTrial });
  const { feed, notes } = await prepareFeed(services, source, {
    isTrial,
    progress: context.progress,
  });
  for (const note of notes) context.warn(`Note: ${note}`);

  const published = await currentFeed(services.db);
  if (!published) {
    context.print('No programme is published yet, so everything is added.');
    return { services, feed };
  }
  const changes = changesBetween(published, feed);
  reportOf(changes, all).forEach(line => context.print(line));
  if (feed.meta.version === published.meta.version) {
    context.print(`No changes: version ${feed.meta.version} is published already.`);
  } else if (changes.length === 0) context.print('Only the order of the rows changes.');
  const risk = editionRisk(published, feed) ?? removalRisk(published, changes);
  return { services, feed, published, risk };
}

async function confirm(
  risk: string | undefined,
  { yes }: PublishingOptions,
  context: CommandContext,
) {
  if (!risk) return;
  context.warn(risk);
  if (yes || (await context.confirm('Go ahead?'))) return;
  throw new Refusal('Nothing was changed. To confirm, run the command again with --yes.');
}
