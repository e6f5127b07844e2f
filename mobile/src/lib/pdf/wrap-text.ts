/** Breaks `text` at spaces, and inside any word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  if (measureText(text) <= maxWidth) return [text];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const character of text) {
    const characterWidth = measureText(character);
    while (
      character !== ' ' &&
      line !== '' &&
      lineWidth + characterWidth > maxWidth
    ) {
      const breakIndex = line.includes(' ')
        ? line.lastIndexOf(' ') + 1
        : line.length;
      lines.push(line.slice(0, breakIndex).trimEnd());
      line = line.slice(breakIndex);
      lineWidth = measureText(line);
    }
    line += character;
    lineWidth += characterWidth;
  }
  return [...lines, line.trimEnd()];
}
