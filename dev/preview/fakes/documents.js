import { PAGE } from '../../../src/services/documents/stylesheet';

const PIXELS_PER_POINT = 4 / 3;

function createElement(tagName, properties, style) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.style.cssText = style;
  return element;
}

/** Shows the document at A4 width in a dialog, in a frame whose title is the file name. */
function sharePdf({ fileName, html }) {
  const pageWidth = (PAGE.width - 2 * PAGE.margin) * PIXELS_PER_POINT;
  const dialog = createElement(
    'dialog',
    {},
    'border: 0; border-radius: 12px; font: 14px sans-serif',
  );
  dialog.append(
    createElement(
      'button',
      { textContent: `Close ${fileName}`, onclick: () => dialog.close() },
      'padding: 8px',
    ),
    createElement(
      'iframe',
      { title: fileName, srcdoc: html },
      `display: block; width: ${pageWidth}px; height: 80vh; border: 0`,
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

export const documents = { sharePdf, removeFiles() {} };
