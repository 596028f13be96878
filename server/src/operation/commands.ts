import type { Commands } from '../cli/context';

export const operationCommands: Commands = (program, context) => {
  program
    .command('serve')
    .description('serve the API and the web app')
    .action(async () => (await import('./serve')).serve(context));
};
