import type { Printer } from './types';

const settled = (element: HTMLElement): Promise<unknown> =>
  new Promise((resolve) => {
    element.addEventListener('load', resolve);
    element.addEventListener('error', resolve);
  });

/** expo-print would print the app here, so the report gets a frame of its own. */
export function createPrinter(): Printer {
  return {
    async print(html) {
      const frame = document.createElement('iframe');
      frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      frame.srcdoc = '<!DOCTYPE html>';
      await settled(document.body.appendChild(frame));
      // Megabytes of pictures take several times as long when the frame loads them as its source.
      const { documentElement: content } = new DOMParser().parseFromString(html, 'text/html');
      frame.contentDocument?.documentElement.replaceWith(content);
      const images = [...content.querySelectorAll('img')];
      await Promise.all(images.filter(({ complete }) => !complete).map(settled));
      frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      return null;
    },
  };
}
