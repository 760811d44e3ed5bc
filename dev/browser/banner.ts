import { colors } from '@/theme';

/** A line across the top of the page, plainly not part of the app. */
export function showBanner(text: string): HTMLElement {
  const banner = Object.assign(document.createElement('div'), { role: 'status', textContent: text });
  banner.style.cssText = `position: fixed; inset: 0 0 auto; z-index: 10000; padding: 4px 12px; pointer-events: none;
    font: 12px sans-serif; text-align: center; color: ${colors.onAccent}; background: ${colors.secondary}`;
  return document.body.appendChild(banner);
}
