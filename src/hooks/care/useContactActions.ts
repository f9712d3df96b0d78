import { createEmailUrl, createPhoneUrl } from '../../domain/phone/contactUrls';
import { formatPhoneNumber } from '../../domain/phone/phoneNumber';
import { useDevice } from '../useDevice';
import { useLocalization } from '../useLocalization';
import { useToast } from '../useToast';

interface ContactActions {
  /** `phone` is E.164. */
  dialPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
  formatPhone: (phone: string) => string;
}

/** Opens the dialer or the mail app, and shows the number or address when the device has neither. */
export function useContactActions(): ContactActions {
  const { linkOpener } = useDevice();
  const { text, locale } = useLocalization();
  const { showToast } = useToast();
  const { contact } = text.care;

  function formatPhone(phone: string): string {
    return formatPhoneNumber(phone, locale.regionCode);
  }

  async function openUrl(url: string, failureMessage: string): Promise<void> {
    const isOpened = await linkOpener.openExternalUrl(url);
    if (!isOpened) showToast({ tone: 'error', message: failureMessage });
  }

  return {
    dialPhone: (phone) => void openUrl(createPhoneUrl(phone), contact.cannotCall(formatPhone(phone))),
    composeEmail: (email) => void openUrl(createEmailUrl(email), contact.cannotWrite(email)),
    formatPhone,
  };
}
