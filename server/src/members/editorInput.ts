import type * as z from 'zod/mini';
import { Refusal } from '../refusal';
import { CellProblem, text, type CellReader } from '../tables/cells';

/** Reads a cell by the rule that the API holds the same field to. */
export function checkedBy(schema: z.ZodMiniType<string>): CellReader<string> {
  return cell => {
    const { data, error } = schema.safeParse(text(cell));
    if (error) throw new CellProblem(`"${text(cell).slice(0, 60)}" ${error.issues[0]?.message}`);
    return data;
  };
}

export function refuseUnpublished(): never {
  throw new Refusal('No programme is published, so there is no edition. Publish one first.');
}
