/** Dials the first number in `phone`, so that a label or a second number adds no digits. */
export function createPhoneUrl(phone: string): string {
  const [firstNumber = ''] = /\+?\d[\d\s().\-–/]*/.exec(phone) ?? [];
  return `tel:${firstNumber.replace(/[^+\d]/g, '')}`;
}

/** Encodes `email`, so that a "?" or "&" in it cannot add a header. */
export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
