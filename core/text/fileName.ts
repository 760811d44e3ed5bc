const LONGEST_STEM = 60;

/** A file name that every system accepts, and that holds nothing a path or a URL would read as its own. */
export function safeFileName(name: string, extension: string): string {
  const plain = name.replace(/[^\w\u00c0-\u1fff\u3040-\ud7a3]+/g, '-').slice(0, LONGEST_STEM);
  return `${plain.replace(/^-+|-+$/g, '') || 'chart'}.${extension}`;
}
