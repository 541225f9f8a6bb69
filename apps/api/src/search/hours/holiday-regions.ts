// The city list numbers regions as GeoNames does, and opening_hours gives them codes of its own.
// Listed are the countries whose holidays differ by region there.

const CODES_BY_COUNTRY: Record<string, string> = {
  AT: '01bl 02kä 03nö 04oö 05sb 06sm 07ti 08va 09wi',
  AU: '01act 02nsw 03nt 04qld 05sa 06tas 07vic 08wa',
  BR: '01ac 02al 03ap 04am 05ba 06ce 07df 08es 11ms 13ma 14mt 15mg 16pa 17pb 18pr 20pi 21rj 22rn 23rs 24ro 25rr 26sc 27sp 28se 29go 30pe 31to',
  CA: '01ab 02bc 03mb 04nb 05nl 07ns 08on 09pe 10qc 11sk 12yt 13nt 14nu',
  CN: '14xz',
  DE: '01bw 02by 03hb 04hh 05he 06ni 07nw 08rp 09sl 10sh 11bb 12mv 13sn 14st 15th 16be',
  ES: '07ib 27ri 29md 31mc 32nc 34as 39cb 51an 52ar 54cm 55cl 56ct 57ex 58ga 59pv 60vc CEce MLml',
  RU: '01adygea 03altai 08bashkortostan 10bryansk 11buryatia 12chechnya 16chuvashia 17dagestan 19ingushetia 22kabardino_balkaria 24kalmykia 27karachay_cherkess 28karelia 34komi 63sakha 67saratov 73tatarstan 79tuva 80udmurtia',
};
const SAME_CODES = /^(CH|GB|US)\./;

const CODES = new Map(
  Object.entries(CODES_BY_COUNTRY).flatMap(([country, pairs]) =>
    pairs.split(' ').map((pair) => [`${country}.${pair.slice(0, 2)}`, pair.slice(2)]),
  ),
);

/** Whose holidays a venue keeps: `DE-by` for the region `DE.02`, else the country, else ''. */
export function holidayAreaOf(country: string | null, region: string | null): string {
  const code = region && (SAME_CODES.test(region) ? region.slice(3) : CODES.get(region));
  return code ? `${region.slice(0, 2)}-${code}` : (country ?? '');
}
