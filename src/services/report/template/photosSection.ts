import { groupItems } from '../../../domain/report/groupItems';
import { html, type HtmlValue, type Markup } from '../../pdf/html';
import { formatRecordedTime } from './formatting';
import { renderHeading, renderInlineList, renderSectionHeading } from './layout';
import type { ReportContext } from './ReportContext';

const PHOTOS_PER_ROW = 3;

function renderPhotoRows(context: ReportContext): Markup[] {
  const { photos, content } = context;
  const figures = photos
    .filter((photo) => photo.status === 'embedded')
    .map(({ attachmentId, occurredAt, base64 }) => {
      const observation = content.observations.find(({ attachmentIds }) =>
        attachmentIds.includes(attachmentId),
      );
      return html`<figure>
        <figcaption>
          <b>${formatRecordedTime(context, occurredAt)}</b>
          <div class="muted clipped">${observation?.symptoms.join(', ')}&nbsp;</div>
        </figcaption>
        <img alt="" src="data:image/jpeg;base64,${base64}" />
      </figure>`;
    });
  return Array.from({ length: Math.ceil(figures.length / PHOTOS_PER_ROW) }, (_, rowIndex) => {
    const rowFigures = figures.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW);
    return html`<div class="photos unbroken">${rowFigures}</div>`;
  });
}

function renderOmittedPhotos(context: ReportContext, status: 'overLimit' | 'unreadable'): HtmlValue {
  const { photos, labels, text } = context;
  const omittedPhotos = photos.filter((photo) => photo.status === status);
  if (omittedPhotos.length === 0) return null;
  const entries = [...groupItems(omittedPhotos, ({ occurredAt }) => occurredAt)].map(
    ([occurredAt, { length }]) => `${formatRecordedTime(context, occurredAt)} (${length})`,
  );
  return [
    renderHeading(labels.omittedPhotos[status], text.journal.photoCount(omittedPhotos.length)),
    renderInlineList(entries),
  ];
}

export function renderPhotosSection(context: ReportContext): HtmlValue {
  const { photos, text } = context;
  if (photos.length === 0) return null;
  const [firstRow, ...otherRows] = renderPhotoRows(context);
  return [
    html`<div class="unbroken">${renderSectionHeading(text.report.sections.photos)}${firstRow}</div>`,
    otherRows,
    renderOmittedPhotos(context, 'overLimit'),
    renderOmittedPhotos(context, 'unreadable'),
  ];
}
