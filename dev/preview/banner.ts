const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 9999; max-width: 420px; margin: auto;
  padding: 12px 16px; border: 0; border-radius: 16px; background: #26262b; color: #fff;
  box-shadow: 0 6px 24px #0005; font: 14px/20px system-ui; text-align: left;
  overflow-wrap: anywhere; cursor: pointer;
`;

interface Banner {
  title: string;
  body: string;
  onPress: () => void;
}

/** Draws a stand-in for system UI, outside the app's React tree. */
export function showBanner({ title, body, onPress }: Banner): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner = document.createElement('button');
  banner.dataset.testid = 'system-banner';
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, document.createElement('br'), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });

  document.body.append(banner);
  setTimeout(() => {
    banner.remove();
  }, BANNER_DURATION_MS);
}
