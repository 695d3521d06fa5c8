export function deviceLanguage(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
