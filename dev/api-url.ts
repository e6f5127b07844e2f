/** Returns the address of the API that `npm run dev` started on `hostname`, if it started one. */
export function getDevApiUrl(hostname: string): string | null {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  return port ? `http://${hostname}:${port}` : null;
}
