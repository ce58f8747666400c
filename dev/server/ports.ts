export const DEFAULT_APP_PORT = 8081;

export function getPrintServerPort(appPort: number): number {
  return appPort + 1;
}
