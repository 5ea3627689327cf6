const LINK_PATH = location.pathname.replace(/\/$/, '');

export function getLinkUrl(resourceName) {
  return `${LINK_PATH}/${resourceName}`;
}

async function fetchOrThrow(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    const error = new Error(`The request returned status ${response.status}`);
    throw Object.assign(error, { status: response.status });
  }
  return response;
}

export async function fetchDetails() {
  return (await fetchOrThrow(getLinkUrl('details'))).json();
}

async function fetchBytes(url, options) {
  return new Uint8Array(await (await fetchOrThrow(url, options)).arrayBuffer());
}

/** The server refuses a range once the file with this `sha256` has been replaced. */
export function createLinkFile({ mimeType, sizeBytes, sha256 }) {
  const url = `${getLinkUrl('file')}?sha256=${sha256}`;
  const readRange = (start, end) =>
    fetchBytes(url, { headers: { Range: `bytes=${start}-${end - 1}` } });
  return { mimeType, sizeBytes, readRange };
}

export function loadResource(name) {
  return fetchBytes(new URL(name, import.meta.url));
}
