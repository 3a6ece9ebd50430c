import { openBrowserAsync } from 'expo-web-browser';

export interface DocumentViewer {
  openDocument(url: string): Promise<void>;
}

export const deviceDocumentViewer: DocumentViewer = {
  async openDocument(url) {
    await openBrowserAsync(url, { dismissButtonStyle: 'close' });
  },
};
