import { memberCommands } from '../members/commands';
import { operationCommands } from '../operation/commands';
import { publishingCommands } from '../publishing/commands';
import type { Commands } from './context';

export const COMMANDS: Commands[] = [publishingCommands, operationCommands, memberCommands];
