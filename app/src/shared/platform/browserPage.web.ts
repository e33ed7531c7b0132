/** Keeps the next navigator from opening the screen that the previous user or mode was on. */
export function resetPageAddress(): void {
  window.history.replaceState(null, '', '/app/');
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
