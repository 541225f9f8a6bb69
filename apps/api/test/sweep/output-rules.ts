import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const PRIVATE = /[mM]ail|[aA]uthId|[pP]assw|[hH]ash|[sS]ecret|[tT]oken|[rR]ecovery|^ip$/;
const POSITION =
  /^(lat|lon|lng|latitude|longitude|position|location|coordinates|route|sketch|points|segments)$/i;
const NAMES_A_MEMBER = /^(username|\w*(user|member|owner|author|sender|friend|reporter)Id)$/i;
/** What a member may have beside their id and username. */
const PUBLIC_MEMBER_FIELDS = ['id', 'username', 'dogs'];

export interface Finding {
  path: string;
  kind: 'open-ended' | 'private' | 'position' | 'member shape';
}

function findingsIn(schema: Schema, path: string): Finding[] {
  const branches = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (branches) return branches.flatMap((branch) => findingsIn(branch, path));
  if (schema.type === 'array') {
    const items = [...(schema.prefixItems ?? []), schema.items || []].flat() as Schema[];
    return items.flatMap((item) => findingsIn(item, path));
  }
  if (schema.type !== 'object')
    return schema.type || schema.enum ? [] : [{ path, kind: 'open-ended' }];

  const fields = Object.keys(schema.properties ?? {});
  const found: Finding[] =
    schema.additionalProperties === false ? [] : [{ path, kind: 'open-ended' }];
  for (const field of fields) {
    const at = path ? `${path}.${field}` : field;
    if (PRIVATE.test(field)) found.push({ path: at, kind: 'private' });
    else if (fields.includes('username') && !PUBLIC_MEMBER_FIELDS.includes(field))
      found.push({ path: at, kind: 'member shape' });
    // A place has a name and a position. A member, a dog or a post with a position does not pass.
    const isPlace =
      ['category', 'country'].some((sign) => fields.includes(sign)) &&
      !fields.some((name) => NAMES_A_MEMBER.test(name));
    if (POSITION.test(field) && !isPlace) found.push({ path: at, kind: 'position' });
    found.push(...findingsIn(schema.properties![field] as Schema, at));
  }
  return found;
}

/** The fields of an allow-list that could carry private data. */
export function auditOutput(output: z.ZodType) {
  return findingsIn(z.toJSONSchema(output, { io: 'output', unrepresentable: 'any' }), '');
}
