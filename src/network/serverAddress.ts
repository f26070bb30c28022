export type ServerAddressError = "invalidAddress" | "insecureAddress";
type ServerAddressResult = { ok: true; value: string } | { ok: false; error: ServerAddressError };

/** Matched against `URL.hostname`, in which an IP address is already in canonical form. */
const PRIVATE_HOSTNAME_PATTERNS = [
  /(^|\.)localhost$/,
  /\.local$/,
  /^(127|10)(\.\d+){3}$/,
  /^172\.(1[6-9]|2\d|3[01])(\.\d+){2}$/,
  /^192\.168(\.\d+){2}$/,
  /^\[::1\]$/,
  /^\[f[cd][0-9a-f]{2}:/,
];

/** Returns true for a loopback address, a private-network address or a multicast DNS name. */
export function isPrivateHostname(hostname: string): boolean {
  return PRIVATE_HOSTNAME_PATTERNS.some((pattern) => pattern.test(hostname.toLowerCase()));
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function parseWithDefaultScheme(address: string): URL | null {
  if (/^([a-z]+:\/|https?\/\/)/i.test(address)) {
    return parseUrl(address);
  }
  const httpUrl = parseUrl(`http://${address}`);
  return httpUrl && isPrivateHostname(httpUrl.hostname) ? httpUrl : parseUrl(`https://${address}`);
}

/**
 * Converts a typed server address to a base URL without a trailing slash. The default scheme is http for a private
 * hostname and https otherwise. Plain http to any other host is refused, because it would expose the password.
 */
export function parseServerAddress(text: string): ServerAddressResult {
  // A Japanese input method produces U+3002 for the period key, and NFKC does not convert it.
  const url = parseWithDefaultScheme(
    text
      .normalize("NFKC")
      .replace(/\u3002/g, ".")
      .trim(),
  );
  if (!url || !["http:", "https:"].includes(url.protocol) || url.username !== "" || url.password !== "") {
    return { ok: false, error: "invalidAddress" };
  }
  if (url.protocol === "http:" && !isPrivateHostname(url.hostname)) {
    return { ok: false, error: "insecureAddress" };
  }
  return { ok: true, value: url.origin.toLowerCase() + url.pathname.replace(/\/+$/, "") };
}
