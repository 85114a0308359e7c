import type { Links } from '../../src/services/links';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export interface RecordingLinks extends Links {
  /** What the app asked the phone to open, oldest first. */
  opened: string[];
  /** Acts as a link tapped while the app runs. */
  deliver(url: string): void;
}

export function recordingLinks(launchUrl: string | null = null): RecordingLinks {
  const watchers = new Set<(url: string) => void>();
  const opened: string[] = [];
  const open = async (url: string) => {
    opened.push(url);
  };
  return {
    opened,
    open,
    openSystemSettings: () => open(SYSTEM_SETTINGS_URL),
    deliver: url => watchers.forEach(watcher => watcher(url)),
    initialUrl: async () => launchUrl,
    watch(onUrl) {
      watchers.add(onUrl);
      return () => watchers.delete(onUrl);
    },
  };
}
