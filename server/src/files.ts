import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { causeOf, Refusal } from './refusal';

const MEGABYTE = 1024 * 1024;

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'permission denied',
};

export function refuseFile(path: string, error: unknown): never {
  const cause = CAUSES[(error as NodeJS.ErrnoException).code ?? ''] ?? causeOf(error);
  throw new Refusal(`${path}: ${cause}`);
}

export function refuseIfLarger(what: string, bytes: number, limit: number): void {
  if (bytes <= limit) return;
  const size = (Math.ceil((10 * bytes) / MEGABYTE) / 10).toFixed(1);
  throw new Refusal(`${what}: ${size} MB is more than the limit of ${limit / MEGABYTE} MB`);
}

/** Refuses a file that is too large before reading any of it. */
export async function readInput(path: string, limit: number): Promise<Buffer> {
  const { size } = await stat(path).catch(error => refuseFile(path, error));
  refuseIfLarger(path, size, limit);
  return readFile(path).catch(error => refuseFile(path, error));
}

/** Without a byte order mark. Undefined when the bytes are not UTF-8. */
export function utf8Text(bytes: Buffer): string | undefined {
  return isUtf8(bytes) ? new TextDecoder().decode(bytes) : undefined;
}

export async function isFile(path: string): Promise<boolean> {
  return (await stat(path).catch(() => undefined))?.isFile() ?? false;
}
