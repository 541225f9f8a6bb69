import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ColumnsWriter, fromColumns } from './columns';

test('records come back from their columns as they were, through JSON, at about the stated size', () => {
  const value = fc.constantFrom(undefined, null, 0, '', 'a', 'b', [1], { c: 2 });
  const record = fc.record(
    { id: fc.nat(), one: value, same: fc.constant(1) },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(record, { maxLength: 30 }), (records) => {
      const writer = new ColumnsWriter();
      for (const one of records) writer.add(one);
      const json = JSON.stringify(writer.finish());
      expect(fromColumns(JSON.parse(json))).toEqual(records);
      expect(json.length - writer.characters).toBeLessThan(150);
    }),
  );
});
