import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { documents } from './documents';

let mockDocumentDirectory: string;

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {
    get document() {
      return mockDocumentDirectory;
    },
  },
  File: jest.fn((directory, path) => ({
    uri: `file://${directory}/${path}`,
    contentUri: `content://${path}`,
  })),
}));

beforeEach(() => {
  mockDocumentDirectory = '/original';
  jest.mocked(startActivityAsync).mockReset();
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => jest.restoreAllMocks());

describe('openPdf', () => {
  it('finds the file after an app update has moved the document directory', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await documents.openPdf('slip.pdf');

    mockDocumentDirectory = '/updated';
    await documents.openPdf('slip.pdf');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///updated/slip.pdf', expect.anything());
  });

  it('uses a viewer on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await documents.openPdf('slip.pdf');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ data: 'content://slip.pdf' }),
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('uses the share sheet on Android when no viewer is installed', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('ActivityNotFoundException'));

    await documents.openPdf('slip.pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///original/slip.pdf', expect.anything());
  });
});
