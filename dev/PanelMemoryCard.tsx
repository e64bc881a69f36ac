import { useStore } from 'zustand';

import { memoryCard, readCardFile } from './browser/backupDirectories';
import { downloadFile } from './browser/files';

const getFileName = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

async function downloadCardFile(uri: string) {
  downloadFile({
    name: getFileName(uri),
    mimeType: 'application/json',
    text: await readCardFile(uri),
  });
}

export function PanelMemoryCard() {
  const { isMounted, uris } = useStore(memoryCard);
  return (
    <fieldset>
      <legend>Weekly backup folder</legend>
      <label>
        <input
          type="checkbox"
          checked={!isMounted}
          onChange={() => memoryCard.setState({ isMounted: !isMounted })}
        />
        Take the memory card out
      </label>
      {uris.map((uri) => (
        <button key={uri} onClick={() => void downloadCardFile(uri)}>
          {getFileName(uri)}
        </button>
      ))}
    </fieldset>
  );
}
