export function formatSignedDays(days: number, formatNumber: (value: number) => string): string {
  return `${days < 0 ? '−' : '+'}${formatNumber(Math.abs(days))}`;
}
