import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE } from '../services/documents/stylesheet';

const getDirectory = () => new Directory(Paths.cache, 'documents');

/** Deletes the last shared PDF, which is not encrypted. */
function removeFiles() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

/** Prints `html` to an A4 PDF named `fileName`, which replaces the last one, and shares it. */
async function sharePdf({ title, fileName, html }) {
  removeFiles();
  const { width, height, margin } = PAGE;
  // iOS takes its margins from this option, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const file = new File((await printToFileAsync({ html, width, height, margins })).uri);
  try {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await file.move(new File(directory, fileName));
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  } catch (error) {
    file.delete();
    throw error;
  }
}

export const documents = { sharePdf, removeFiles };
