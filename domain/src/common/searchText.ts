/**
 * Folds case, "ё" and punctuation, and separates digits from letters ("14А" becomes "14 а").
 * Stored columns and queries both use it, so search does not depend on the database locale.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = text.normalize('NFC').toLowerCase().replaceAll('ё', 'е');
  return (foldedText.match(/\p{L}+|\p{N}+/gu) ?? []).join(' ');
}
