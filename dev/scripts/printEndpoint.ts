import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { PRINT_ENDPOINT_PATH } from '../browser/printEndpointPath';
import { printHtmlToPdf } from './printHtmlToPdf';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function isFromPreviewPage({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') && headers['sec-fetch-site'] === 'same-origin'
  );
}

async function respondWithPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const pdf = await printHtmlToPdf(await readText(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Wraps Metro's middleware with an endpoint that answers posted HTML with its PDF. */
export function addPrintEndpoint(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    if (request.method !== 'POST' || request.url !== PRINT_ENDPOINT_PATH) {
      metroMiddleware(request, response, next);
    } else if (isFromPreviewPage(request)) {
      void respondWithPdf(request, response);
    } else {
      response.writeHead(403).end('Only the preview page on the loopback interface may print');
    }
  };
}
