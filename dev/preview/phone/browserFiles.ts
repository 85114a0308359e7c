import type { Files } from '../../../src/services/files';

/** Shares by downloading, and picks through the browser's file dialog. */
export const browserFiles: Files = {
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, size: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
