import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { layOutDocument, type PrintedDocument } from '@/services/documents';
import { shareFile } from './share';

const POINTS_A_MM = 72 / 25.4;

const pageOf = (printed: PrintedDocument) => ({
  html: layOutDocument(printed),
  ...(printed.sheet && {
    width: Math.round(printed.sheet.width * POINTS_A_MM),
    height: Math.round(printed.sheet.height * POINTS_A_MM),
  }),
});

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
