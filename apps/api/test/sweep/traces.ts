import { hash } from 'node:crypto';

/** Base64 spells the same bytes in three ways, by where in the encoded text they start. */
function base64Forms(text: string) {
  return [0, 1, 2].flatMap((shift) =>
    (['base64', 'base64url'] as const).map((alphabet) =>
      Buffer.from(' '.repeat(shift) + text)
        .toString(alphabet)
        .slice(shift === 0 ? 0 : 4, -4),
    ),
  );
}

/** Hashes are cut short, since an id or an avatar may use only their start. */
function hashForms(text: string) {
  return ['md5', 'sha1', 'sha256', 'sha512'].flatMap((algorithm) =>
    (['hex', 'base64', 'base64url'] as const).map((encoding) =>
      hash(algorithm, text, encoding).slice(0, 12),
    ),
  );
}

const known = new Map<string, string[]>();

function formsOf(address: string) {
  const [localPart] = address.split('@') as [string];
  const forms =
    known.get(address) ??
    [
      // The random end of the local part survives a change of punctuation, as in a suggested name.
      localPart.slice(-12),
      Buffer.from(localPart).toString('hex'),
      ...base64Forms(localPart),
      ...[address, localPart].flatMap(hashForms),
    ].map((form) => form.toLowerCase());
  known.set(address, forms);
  return forms;
}

/** The addresses that show in some bytes: whole or in part, encoded or hashed. */
export function addressesIn(content: Buffer | string, addresses: string[]) {
  const text = Buffer.from(content).toString('latin1').replaceAll('\0', '').toLowerCase();
  return addresses.filter((address) => formsOf(address).some((form) => text.includes(form)));
}
