/** How the preview's phone starts. The workbench and the journeys put these in its address. */
export type LaunchOptions = {
  /** The local time that the clock starts from; by default, now. */
  now?: string;
  /** The system's text size: 2 is 200%. */
  textScale?: string;
  /** Comma-separated names of the switches that start turned on. */
  switches?: string;
  /** The link that launches the app. */
  link?: string;
  /** With `code`, signs in before the launch. */
  email?: string;
  code?: string;
};

export const phoneAddress = (options: LaunchOptions) =>
  `/phone.html?${new URLSearchParams(options)}`;

export function takeLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(window.location.search);
  const options = Object.fromEntries(query);
  // These work once, so a reload is a plain restart.
  ['link', 'email', 'code'].forEach(name => query.delete(name));
  window.history.replaceState(null, '', `?${query}`);
  return options;
}
