import type { SharedItem } from '../fakes/FakeShareSheet';
import { showBanner } from './banner';

function showDownloadBanner(fileName: string, url: string): void {
  showBanner({
    title: 'Share sheet: click to download',
    body: fileName,
    onPress: () => {
      const link = document.createElement('a');
      link.href = url;
      link.download = fileName;
      link.click();
    },
  });
}

export function showSharedItem(item: SharedItem): void {
  switch (item.type) {
    case 'text':
      showBanner({
        title: 'Share sheet: click to copy',
        body: item.message,
        onPress: () => void navigator.clipboard.writeText(item.message),
      });
      break;
    case 'image':
      showDownloadBanner('gavelpaw.png', item.uri);
      break;
    case 'file':
      showDownloadBanner(
        item.fileName,
        `data:application/json,${encodeURIComponent(item.contents)}`,
      );
      break;
  }
}
