import { strFromU8 } from 'fflate';
import { useRef } from 'react';
import { formatNumber } from '../../../src/utils/textFormats';
import type { ShareRequest } from '../createSimulator';
import { getObjectUrl } from '../services/browserFiles';
import './ShareSheet.css';

/** Shows a fake PDF, whose bytes are HTML, for printing. Offers any other file as a download. */
export function ShareSheet({ file, onClose }: ShareRequest) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const fileName = file.path.split('/').at(-1);
  const isPdf = file.mimeType === 'application/pdf';

  return (
    <div className="share-backdrop">
      <section className="share-sheet" role="dialog" aria-label="Share sheet">
        <header>
          <h2>{fileName}</h2>
          <span className="caption">{formatNumber(Math.ceil(file.bytes.length / 1000))} kB</span>
        </header>
        {isPdf && (
          <iframe
            ref={frameRef}
            title="Shared document"
            sandbox="allow-same-origin allow-modals"
            srcDoc={strFromU8(file.bytes)}
          />
        )}
        <div className="button-row">
          <button className="button" onClick={() => onClose(isPdf ? 'shared' : 'cancelled')}>
            {isPdf ? 'Done' : 'Cancel'}
          </button>
          {isPdf ? (
            <button
              className="button primary"
              onClick={() => frameRef.current?.contentWindow?.print()}
            >
              Print
            </button>
          ) : (
            <a
              className="button primary"
              href={getObjectUrl(file.bytes, file.mimeType)}
              download={fileName}
              onClick={() => onClose('shared')}
            >
              Download
            </a>
          )}
        </div>
      </section>
    </div>
  );
}
