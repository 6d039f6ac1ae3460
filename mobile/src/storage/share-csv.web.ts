/** Long enough for the browser to have started reading it. */
const KEPT_MS = 60_000;

/** A download: a browser's share sheet is missing on most computers, and on plain HTTP. */
export function shareCsv({ name, text }: { name: string; text: string }): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
  return Promise.resolve();
}
