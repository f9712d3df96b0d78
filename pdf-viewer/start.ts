// A script of its own that runs after main.ts, so that it still runs where pdf.js cannot be parsed.
import { postEvent } from './bridge';

// pdf.js needs Chrome 125 or Safari 18, the first versions that have both of these features.
const isEngineSupported =
  CSS.supports('width', 'round(down, 1px, 1px)') && CSS.supports('content-visibility', 'auto');
const isViewerLoaded = document.body.dataset.viewer === 'loaded';

postEvent(
  isEngineSupported && isViewerLoaded
    ? { type: 'chunkRequested', chunkIndex: 0 }
    : { type: 'failed', failure: 'unsupported' },
);
