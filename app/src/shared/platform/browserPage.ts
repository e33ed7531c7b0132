export function resetPageAddress(): void {
  // A native app has no address bar.
}

export const setPageLanguage: (language: string) => void = () => {
  // Native screen readers detect the language themselves.
};
