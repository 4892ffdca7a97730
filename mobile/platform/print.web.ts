import { layOutDocument } from '@/services/documents';
import type * as Phone from './print';

const FRAME_ID = 'printed-document';

export const printDocument: typeof Phone.printDocument = (printed) => {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, inert: true, srcdoc: layOutDocument(printed) });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  return Promise.resolve();
};

/** A browser makes its PDFs in the print dialog. */
export const sharePdf: typeof Phone.sharePdf = printDocument;
