import type { Commands } from '../cli/context';

export const operationCommands: Commands = (program, context) => {
  program
    .command('serve')
    .description('serve the API and the web app')
    .action(async () => (await import('./serve')).serve(context));
  program
    .command('backup')
    .description('write a consistent copy of all data, also while the server runs')
    .argument('<file>', 'a file that does not exist yet')
    .action(async file => (await import('./backup')).backup(file, context));
  program
    .command('demo')
    .description('serve a fictional festival with demo accounts, apart from any real data')
    .option('--feed <file>', 'show this programme instead')
    .action(async ({ feed }) => (await import('../demo/run')).runDemo(feed, context));
};
