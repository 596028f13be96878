import { Command, CommanderError } from 'commander';
import { Refusal } from '../refusal';
import { COMMANDS } from './commands';
import type { CommandContext } from './context';

/** Runs `festival` with these arguments and returns its exit code. */
export async function runFestival(args: string[], context: CommandContext): Promise<number> {
  const program = new Command('festival')
    .description("Publishes and serves a film festival's programme and members' area.")
    .showHelpAfterError('Run "festival --help" for the commands.')
    .exitOverride()
    .configureOutput({
      writeOut: text => context.print(text.trimEnd()),
      writeErr: text => context.warn(text.trimEnd()),
    });
  for (const addCommands of COMMANDS) addCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof Refusal)) throw error;
    context.warn(error.message);
    return 1;
  }
}
