import type { Commands } from './context';

export const COMMANDS: Commands[] = [];
