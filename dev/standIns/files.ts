import type { Files, PickedFile, SharedFile } from '../../src/services/files';

export interface MemoryFiles extends Files {
  shared: SharedFile[];
  /** What the user picks next; null cancels. */
  toPick: PickedFile | null;
}

export function memoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    shared: [],
    toPick: null,
    pick: async () => files.toPick,
    async share(file) {
      files.shared.push(file);
    },
  };
  return files;
}
