import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { layOutDocument, type PrintedDocument } from '@/services/documents';
import { shareFile } from './share';

export async function printDocument(printed: PrintedDocument) {
  await printAsync({ html: layOutDocument(printed) }).catch((error: { code?: string }) => {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf(printed: PrintedDocument) {
  const { uri } = await printToFileAsync({ html: layOutDocument(printed) });
  await shareFile(`${printed.title}.pdf`, await new File(uri).bytes(), 'application/pdf');
}
