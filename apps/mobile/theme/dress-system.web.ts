import type { ThemeChoice } from '@/stores/preference-store';

/** Gives the theme to what the browser draws. The page has a bar colour for each scheme. */
export function dressSystem(theme: ThemeChoice): void {
  document.documentElement.style.colorScheme = theme === 'device' ? '' : theme;
  for (const bar of document.querySelectorAll<HTMLMetaElement>('meta[name="theme-color"]')) {
    const { scheme } = bar.dataset;
    const whenChosen = scheme === theme ? 'all' : 'not all';
    bar.media = theme === 'device' ? `(prefers-color-scheme: ${scheme})` : whenChosen;
  }
}
