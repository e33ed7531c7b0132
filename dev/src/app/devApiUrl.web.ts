/** Metro serves the page from its own port; an exported build is served by the dev server itself. */
export function getDevApiUrl(): string {
  const { protocol, hostname, origin } = window.location;
  return __DEV__ ? `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}` : origin;
}
