import { decodeBase64 } from './base64';

/** Returns the bytes of a resource that the build embedded as gzip in base64. */
export async function loadResource(name) {
  const element = document.getElementById(name);
  if (element === null) throw new Error(`No embedded resource is named ${name}`);
  const compressed = new Blob([decodeBase64(element.textContent)]);
  const stream = compressed.stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}
