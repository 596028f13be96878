import type { Commands } from '../cli/context';

const FILE = 'an .xlsx workbook, a folder of CSV files, or a JSON feed';
const ALL = ['--all', 'list every change, however many'] as const;
const YES = ['-y, --yes', 'confirm without being asked'] as const;

const actions = () => import('./actions');

export const publishingCommands: Commands = (program, context) => {
  program
    .command('check')
    .description("list a programme's problems, and what publishing it would change")
    .argument('<file>', FILE)
    .option(...ALL)
    .action(async (file, options) => (await actions()).check(file, options, context));
  program
    .command('publish')
    .description('check a programme, and make it the one that apps show')
    .argument('<file>', FILE)
    .option(...ALL)
    .option(...YES)
    .action(async (file, options) => (await actions()).publish(file, options, context));
  program
    .command('rollback')
    .description('restore the programme that was published before this one')
    .option(...ALL)
    .option(...YES)
    .action(async options => (await actions()).rollback(options, context));
};
