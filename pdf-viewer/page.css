@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The app's own background shows around the pages, in each theme. */
:root {
  color-scheme: normal;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

body {
  margin: 0;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

/* The side padding is PAGE_MARGIN in DocumentView.ts. The bottom clears the app's controls. */
.pdfViewer {
  box-sizing: border-box;
  width: fit-content;
  min-width: 100%;
  padding: 4px 16px 64px;
}

.pdfViewer.removePageBorders .page {
  box-shadow: 0 0 0 1px rgb(128 128 128 / 40%);
}
