import fc from 'fast-check'
import { z } from 'zod'

type JsonSchema = z.core.JSONSchema.JSONSchema

/** FUZZ_SEED and FUZZ_RUNS turn the quick, fixed run into a search. */
export const fuzzing = (runs: number) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? runs),
  endOnFailure: true,
})

const HOSTILE_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    '_\\',
    "'; --",
    'a:* & !(',
    '../../x',
    '__proto__',
    '🐕'.repeat(40),
  ],
  ...['-1', '1e999', '9'.repeat(30), 'x'.repeat(3_000), 'a:b', '/media/x.jpg', '2027-02-30'],
  ...['[]', '["x","y"]', '[1e99,"\\u0000"]', '{}'].map((json) => btoa(json).replaceAll('=', '')),
]
const HOSTILE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324]
const TIMES = [
  ...['0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['2027-03-01T14:55:00Z', '2027-03-05T15:00:00Z', '2027-03-05T16:00:00Z'],
]

const hostile = fc.constantFrom<unknown>(
  ...HOSTILE_TEXT,
  ...HOSTILE_NUMBERS,
  null,
  [],
  {},
  '\ud800',
)

/** Values of the test's own records, so that a call gets past "not found", for a field of this name. */
export type KnownValues = (field: string) => string[]

function fitting(schema: JsonSchema, field: string, known: KnownValues): fc.Arbitrary<unknown> {
  const inner = (part: unknown, name = field) =>
    typeof part === 'object' && part ? mostlyFitting({ ...part }, name, known) : hostile
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, field, known)))
  if (schema.const !== undefined) return fc.constant(schema.const)
  if (schema.enum) return fc.constantFrom(...schema.enum)

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {})
      const model = Object.fromEntries(fields.map(([name, part]) => [name, inner(part, name)]))
      return fc.record(model, { requiredKeys: schema.required ?? [], noNullPrototype: true })
    }
    case 'array':
      return fc.array(inner(schema.items), {
        minLength: Math.min(schema.minItems ?? 0, 3),
        maxLength: 3,
      })
    case 'boolean':
      return fc.boolean()
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? -90, schema.maximum ?? 90, 1, 40, -74)
    case 'string':
      if (known(field).length > 0) return fc.constantFrom(...known(field))
      if (schema.format === 'uuid') return fc.uuid({ version: 4 })
      if (schema.format === 'date-time') return fc.constantFrom(...TIMES)
      if (schema.format === 'date') return fc.constantFrom(...TIMES.map((at) => at.slice(0, 10)))
      return fc.constantFrom('Elm', '1', '40', 'a@example.com', ...HOSTILE_TEXT)
    default:
      return fc.constant(null)
  }
}

const mostlyFitting = (schema: JsonSchema, field: string, known: KnownValues) =>
  fc.oneof({ arbitrary: fitting(schema, field, known), weight: 12 }, hostile)

/** Input that has a schema's shape, with edge values in it and now and then a hostile one. */
export const inputFor = (schema: z.ZodType, known: KnownValues) =>
  fitting(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', known)
