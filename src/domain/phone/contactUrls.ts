export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** Encodes everything but `@`, so that `email` cannot add a recipient, a subject or a body. */
export function createEmailUrl(email: string): string {
  return `mailto:${email.trim().split('@').map(encodeURIComponent).join('@')}`;
}
