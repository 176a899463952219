import { Platform } from 'react-native';
import Share from 'react-native-share';
import { share } from './share.js';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

test('shareFile omits the .xlsx extension only on Android, which appends it', async () => {
  await share.shareFile({ fileName: 'leads.xlsx', mimeType: XLSX_MIME_TYPE, base64: 'UEs=' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: `data:${XLSX_MIME_TYPE};base64,UEs=`,
    filename: Platform.select({ android: 'leads', ios: 'leads.xlsx' }),
    type: XLSX_MIME_TYPE,
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('shareFile passes a CSV file in the form that keeps its name', async () => {
  await share.shareFile({ fileName: 'leads.csv', mimeType: 'text/csv', base64: 'YQ==' });

  expect(Share.open).toHaveBeenLastCalledWith({
    ...Platform.select({
      android: { urls: ['data:text/csv;base64,YQ=='], filenames: ['leads.csv'] },
      ios: { url: 'data:text/csv;base64,YQ==', filename: 'leads.csv' },
    }),
    type: 'text/csv',
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('shareFile replaces path separators in fileName', async () => {
  await share.shareFile({ fileName: 'A/C\\Solar.xlsx', mimeType: XLSX_MIME_TYPE, base64: 'UEs=' });

  const [options] = Share.open.mock.lastCall;
  expect(options.filename).toBe(Platform.select({ android: 'A-C-Solar', ios: 'A-C-Solar.xlsx' }));
});

test('shareText passes the text as the message', async () => {
  await share.shareText('Join with code K7M2QX');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Join with code K7M2QX',
    failOnCancel: false,
  });
});
