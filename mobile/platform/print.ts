import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { A4, layOutDocument, PAGE_MARGIN_MM, type PrintedDocument } from '@/services/documents';
import { shareFile } from './share';

const points = (millimetres: number) => Math.round((millimetres * 72) / 25.4);

function pageOf(printed: PrintedDocument) {
  const { width, height } = printed.sheet ?? A4;
  const margin = printed.roll ? 0 : points(PAGE_MARGIN_MM);
  return {
    html: layOutDocument(printed),
    width: points(width),
    height: points(height),
    // Android takes its margins from the style sheet, and iOS from here.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export async function printDocument(printed: PrintedDocument) {
  await printAsync(pageOf(printed)).catch((error: { code?: string }) => {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf(printed: PrintedDocument) {
  const { uri } = await printToFileAsync(pageOf(printed));
  await shareFile(
    `${printed.fileName ?? printed.title}.pdf`,
    await new File(uri).bytes(),
    'application/pdf',
  );
}
