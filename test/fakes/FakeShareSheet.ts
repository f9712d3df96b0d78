import type { ShareRequest, ShareSheet } from '../../src/platform/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  isAvailable = true;
  readonly requests: ShareRequest[] = [];
  readonly previewRequests: ShareRequest[] = [];

  async shareFile(request: ShareRequest): Promise<'closed' | 'unavailable'> {
    if (!this.isAvailable) return 'unavailable';
    this.requests.push(request);
    return 'closed';
  }

  async previewFile(request: ShareRequest): Promise<'opened' | 'unavailable'> {
    if (!this.isAvailable) return 'unavailable';
    this.previewRequests.push(request);
    return 'opened';
  }
}
