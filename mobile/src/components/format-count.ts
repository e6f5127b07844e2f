const countFormat = new Intl.NumberFormat('en-US');

/** `1 day`, `1,200 days` */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
