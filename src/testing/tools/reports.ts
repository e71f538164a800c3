import type { AppContext } from '@/actions/context';

export function reportsTools(_context: AppContext) {
  return {
    /** The document of the next frame that is printed, in place of the print dialog. */
    nextPrint: (): Promise<string> =>
      new Promise((resolve, reject) => {
        function intercept({ target }: Event): void {
          if (!(target instanceof HTMLIFrameElement) || !target.contentWindow) return;
          document.removeEventListener('load', intercept, true);
          const frame = target.contentWindow;
          frame.print = () => {
            const { images, documentElement } = frame.document;
            if ([...images].some(({ naturalWidth }) => naturalWidth === 0)) {
              reject(new Error('A picture had not loaded when the frame was printed.'));
            }
            resolve(`<!DOCTYPE html>${documentElement.outerHTML}`);
            frame.dispatchEvent(new Event('afterprint'));
          };
        }
        document.addEventListener('load', intercept, true);
      }),
  };
}
