const METRES_IN = { k: 1000, mi: 1609, m: 1 };
const DISTANCE = /(\d*\.?\d+) ?(k(?=m|ilom|\b)|mi(?=les?\b|\b)|m(?=\b|et))/;

/** The metres that a question names. Either mark may be a decimal one or group the thousands. */
export function distanceIn(question: string): number | undefined {
  const [, amount, unit] =
    DISTANCE.exec(
      question
        .toLowerCase()
        .replace(/\b([1-9]\d?)[,. ](\d{3})(?= ?m(?:\b|et))/, '$1$2')
        .replace(/(\d),(\d)/g, '$1.$2')
        .replace(/\bhalf an? /, '0.5 ')
        .replace(/\b(?:a|one) (?=mile|km|kilom)/, '1 '),
    ) ?? [];
  return amount ? Number(amount) * METRES_IN[unit as keyof typeof METRES_IN] : undefined;
}
