// The entry point of the child process that createFileParser starts.
import { ImportFileError } from './importFileError.js';
import { prepareLeadFile, previewLeadFile } from './leadFile.js';
import { readWhatsAppChat } from './whatsAppChat.js';

const PARSERS = { previewLeadFile, prepareLeadFile, readWhatsAppChat };

async function runParser({ parserName, buffer, settings }) {
  try {
    return { result: await PARSERS[parserName](buffer, settings) };
  } catch (error) {
    // Serialization drops an error's class and its own properties.
    const { code, message, details } = error;
    return error instanceof ImportFileError ? { fileError: { code, message, details } } : { error };
  }
}

process.on('message', async task => process.send(await runParser(task)));
