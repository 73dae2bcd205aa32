export async function fetchFile(url: string): Promise<File> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return new File([await response.blob()], url.slice(url.lastIndexOf('/') + 1));
}
