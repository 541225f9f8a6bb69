import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsEmailAddress, maskEmailAddresses } from './email-address';

test.each([
  'ada@example.com',
  'Write to ADA.LANE@EXAMPLE.CO.UK!',
  'ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'ada＠example。com',
  'ada (at) example (dot) com',
  'ada[AT]example[DOT]photography',
  'ada {at} example.org',
  'ada at example dot com',
  'ada @ example . com',
  'ada@example dot net',
  'ada at gmail.com',
  'ada @gmail.com',
  'ada@gmail',
  'ada@gmail,com',
  'ada @example.com',
  'ada\u200b@exam\u00adple.com',
  'ada\n(at)\nexample.com',
  'jörg@bücher.example',
  'иван@пример.рф',
])('%j holds an address', (text) => {
  expect(containsEmailAddress(text)).toBe(true);
});

test.each([
  'Meet us @ the park',
  'Meet us @ the park. Come early',
  'Sundays @ St.James',
  '@rex.the.beagle',
  'Follow @rex.the.beagle or Insta:@rex.de',
  'walks@7.30',
  'Look at polka dot collars',
  'We found him at shelter.org',
  'Good (at) fetch',
  'I work at Yahoo. Rex comes along',
  '',
])('%j holds none', (text) => {
  expect(containsEmailAddress(text)).toBe(false);
});

test('an address is found whatever surrounds it, in capitals and in full width', () => {
  const fullWidth = (text: string) =>
    text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
  const addresses = fc.emailAddress().filter((address) => /\w@/.test(address));
  fc.assert(
    fc.property(fc.string(), addresses, fc.string(), (before, address, after) =>
      [address, address.toUpperCase(), fullWidth(address)].every((spelled) =>
        containsEmailAddress(`${before} ${spelled} ${after}`),
      ),
    ),
  );
});

test.each([
  ['Spam. Write to ada@example.com for proof', 'Spam. Write to [address hidden] for proof'],
  ['Grüße!\nada (at) example (dot) com\nBen', 'Grüße!\n[address hidden]\nBen'],
  ['ada@example.com or ben at gmail.com', '[address hidden] or [address hidden]'],
  ['Hours are at cafe.de, or ask @rex', 'Hours are at cafe.de, or ask @rex'],
])('%j is masked as %j', (text, masked) => {
  expect(maskEmailAddresses(text)).toBe(masked);
});

test('no address is left in a masked text', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.emailAddress())), (parts) => {
      return !containsEmailAddress(maskEmailAddresses(parts.join(' ')));
    }),
  );
});
