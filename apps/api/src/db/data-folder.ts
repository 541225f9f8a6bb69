import { accessSync, constants, mkdirSync } from 'node:fs';
import { codeOf } from '@/system-error';

export function prepareDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (cause) {
    throw new Error(`cannot write to ${dataDir} (${codeOf(cause)}): check DATA_DIR`, { cause });
  }
}
