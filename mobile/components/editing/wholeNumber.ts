/** A typed count, such as "1,200". Anything else is NaN, which the field's own rule then refuses. */
export function wholeNumber(typed: string): number {
  const digits = typed.trim().replace(/[,\s](?=\d{3}\b)/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
