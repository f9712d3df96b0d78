/** Expo's declarations type each variable as `any`. */
export function readEnvironmentVariable(name: string): string | undefined {
  const environment: Partial<Record<string, string>> = process.env;
  return environment[name];
}
