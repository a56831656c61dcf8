import { clockTimeSchema, type Column } from '@ttr/contract';
import { z } from 'zod';
import { referents, type RecordKind } from './record-kind';

type Shape = Pick<Column, 'type' | 'list' | 'choices'>;

function textType(schema: z.core.$ZodType): Column['type'] {
  if (schema === clockTimeSchema) return 'time';
  if (schema instanceof z.ZodISODateTime) return 'instant';
  return schema instanceof z.ZodISODate ? 'date' : 'text';
}

function shapeOf(schema: z.core.$ZodType): Shape {
  const one = (type: Column['type']) => ({ type, list: false });
  const referent = referents.get(schema);
  if (referent) return one(referent.to);
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ('innerType' in def) return shapeOf(def.innerType);
  switch (def.type) {
    case 'pipe':
      return shapeOf(def.in);
    case 'array':
      return { ...shapeOf(def.element), list: true };
    case 'enum':
      return {
        ...one('choice'),
        choices: Object.values(def.entries).map(String),
      };
    case 'boolean':
      return one('boolean');
    case 'number':
      return one(
        (schema as z.ZodNumber).format?.includes('int') ? 'integer' : 'number',
      );
    default:
      return one(textType(schema));
  }
}

/** What each cell of a kind's sheet holds, read off its schema. */
export const columnsOf = (kind: RecordKind): Column[] =>
  Object.entries<z.ZodType>(kind.schema.shape).map(([name, schema]) => {
    const shape = shapeOf(schema);
    const mayBeEmpty =
      name === kind.stamp ||
      schema.safeParse(undefined).success ||
      (shape.list && schema.safeParse([]).success);
    return { name, ...shape, required: !mayBeEmpty };
  });
