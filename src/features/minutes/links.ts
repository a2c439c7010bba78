const ALLOWED_URL_PATTERN = /^(https:\/\/[^\s/?#@\\]+([/?#]\S*)?|mailto:[^\s@]+@\S+)$/i;
const EMAIL_PATTERN = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const HOST_AND_PATH_PATTERN = /^[^\s@:/?#.]+(\.[^\s@:/?#.]+)+(:\d+)?([/?#]\S*)?$/;

/** True for a mailto URL, and for an https URL without credentials. */
export function isAllowedUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}

/** Completes a typed web or e-mail address with its scheme. Returns null if it is not allowed. */
export function parseLinkAddress(input: string): string | null {
  const address = input.trim();
  if (isAllowedUrl(address)) return address.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  return HOST_AND_PATH_PATTERN.test(address) ? `https://${address}` : null;
}
