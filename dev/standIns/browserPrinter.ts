import type { Printer } from '../../src/services/device';
import { createTextPdf } from './textPdf';

export const browserPrinter: Printer = {
  printDocument: ({ html }) =>
    withFrame(html, (frame) => {
      // `print` blocks until the dialog closes.
      frame.contentWindow?.print();
    }),
  renderPdf: ({ html }) =>
    withFrame(html, (frame) =>
      createTextPdf(frame.contentDocument?.body.innerText.split('\n') ?? []),
    ),
};

/** Lays out `html` in an off-screen frame without scripts, and removes it after `readFrame`. */
async function withFrame<Result>(
  html: string,
  readFrame: (frame: HTMLIFrameElement) => Result,
): Promise<Result> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; left: -200vw';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  try {
    return readFrame(frame);
  } finally {
    frame.remove();
  }
}
