// The entry point of a parser thread. See parserThread.js.
import { ImportFileError } from './importFileError.js';
import { prepareLeadFile, previewLeadFile } from './leadFile.js';
import { readWhatsAppChat } from './whatsAppChat.js';

const PARSERS = { previewLeadFile, prepareLeadFile, readWhatsAppChat };

export async function runParser({ parserName, bytes, settings }) {
  try {
    return { result: await PARSERS[parserName](Buffer.from(bytes), settings) };
  } catch (error) {
    if (!(error instanceof ImportFileError)) {
      throw error;
    }
    // A thrown error would lose its class and properties between threads.
    return { fileError: { code: error.code, message: error.message, details: error.details } };
  }
}
