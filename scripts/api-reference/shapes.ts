import { z } from 'zod'
import * as shared from '../../packages/shared/src'

type Schema = z.core.JSONSchema.JSONSchema
type Direction = 'input' | 'output'

const jsonOf = (schema: z.ZodType, io: Direction): Schema =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any', reused: 'inline' })

const isSchema = (value: unknown): value is Schema => typeof value === 'object' && value !== null

function bounds(low: number | undefined, high: number | undefined): string {
  const [from, to] = [low, high].map((end) =>
    end === undefined || Math.abs(end) > 1e15 ? '' : end,
  )
  return from === '' && to === '' ? '' : `(${from}..${to})`
}

/** Writes schemas in a short notation like TypeScript's. Answers that recur are given names. */
export class Shapes {
  private readonly names = new Map<string, string>()
  /** The named shapes that have been referred to. */
  readonly used = new Map<string, string>()

  constructor() {
    const objects = Object.entries(shared).flatMap(([name, value]) =>
      value instanceof z.ZodObject ? [{ name, json: jsonOf(value, 'output') }] : [],
    )
    for (const { name, json } of objects) {
      const key = JSON.stringify(json.properties)
      if (Object.keys(json.properties ?? {}).length < 3 || this.names.has(key)) continue
      this.names.set(
        key,
        name.replace(/^./, (first) => first.toUpperCase()),
      )
    }
  }

  input = (schema: z.ZodType) => this.write(jsonOf(schema, 'input'), 'input')
  output = (schema: z.ZodType) => this.write(jsonOf(schema, 'output'), 'output')

  private write(schema: unknown, io: Direction): string {
    if (!isSchema(schema)) return 'any'
    const options = schema.anyOf ?? schema.oneOf ?? schema.enum?.map((value) => ({ const: value }))
    if (options) {
      const union = [...new Set(options.map((option) => this.write(option, io)))].join(' | ')
      // In a query, a number or a flag may also arrive as its text.
      return union.replace(/^(number|boolean) \| string.*/, '$1')
    }
    if ('const' in schema) return JSON.stringify(schema.const)
    if (schema.type === 'object') return this.object(schema, io)
    if (schema.type === 'array') return this.array(schema, io)
    if (schema.type === 'string' && schema.format) return schema.format
    const range = bounds(schema.minimum ?? schema.minLength, schema.maximum ?? schema.maxLength)
    return `${String(schema.type ?? 'any').replace(',', ' | ')}${io === 'input' ? range : ''}`
  }

  private array({ items, prefixItems, minItems, maxItems }: Schema, io: Direction): string {
    if (prefixItems) return `[${prefixItems.map((item) => this.write(item, io)).join(', ')}]`
    const item = this.write(items, io)
    const isUnion = item.includes(' | ') && !item.startsWith('{')
    return `${isUnion ? `(${item})` : item}[]${io === 'input' ? bounds(minItems, maxItems) : ''}`
  }

  private object({ properties, required, additionalProperties }: Schema, io: Direction): string {
    if (!properties) return `{ [key]: ${this.write(additionalProperties, io)} }`
    const fields = Object.entries(properties).map(([name, field]) => {
      const fallback = io === 'input' && isSchema(field) ? field.default : undefined
      const mark = required?.includes(name) ? '' : '?'
      const value = this.write(field, io)
      return `${name}${mark}: ${value}${fallback === undefined ? '' : ` = ${JSON.stringify(fallback)}`}`
    })
    const text = `{ ${fields.join(', ')} }`
    const name = io === 'output' ? this.names.get(JSON.stringify(properties)) : undefined
    if (name) this.used.set(name, text)
    return name ?? text
  }
}
