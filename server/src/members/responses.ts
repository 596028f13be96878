import * as z from 'zod/mini';

export const NO_CONTENT = { 204: z.undefined() };

export const listOf = <Item extends z.ZodMiniType>(item: Item) => ({ 200: z.array(item) });
