import fc from 'fast-check'

const WORDS = 'Sample words that are long enough'

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', `${WORDS}\0`, '\ud800', `${WORDS}\ud83d`, '\udc00abc', '\uffff\ufffe', '\u202eabc', 'İßﬃ\u0301', '\ufdfa'.repeat(20),
  '🐉'.repeat(10), 'a'.repeat(80), 'a.'.repeat(490), 'x'.repeat(5000), '%', '%_\\', '\\u0000', "it's", '{"a,b"}', '<b>', '$1', 'a\r\nb',
  '__proto__', 'constructor', 'toString', 'null', 'true', 'NaN', 'Infinity', '0', '-1', '1.5', '1e21', '2147483648',
  '9007199254740991', '9223372036854775808', 'zzzzzzzzz.zzzzzzzzz~abcdef', '~',
]
const NUMBERS = [0, -1, 1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e308, 5e-324]
const DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '2000-01-01', '2027-02-30', '2027-03-10', '2999-12-31', '9999-12-31']
const TIMES = DAYS.flatMap((day) => ['T00:00:00+23:59', 'T23:59:59.999999999-23:59', 'T12:00:00Z'].map((time) => day + time))
const ODD_IDS = ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff']

const nested = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`)
const SHAPES = [null, true, [], {}, [null], { length: 1e9 }, { toString: 1 }, JSON.parse('{"__proto__":{"a":1}}'), nested(500)]

const oneOf = (values) => fc.constantFrom(...values)
const mostly = (usual, rare, weight) => fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 })

export const badText = mostly(oneOf([...TEXTS, ...ODD_IDS]), fc.string({ unit: 'binary' }), 9)
export const badValue = fc.oneof(badText, badText, oneOf(NUMBERS), oneOf(SHAPES))

/** JSON that a parser may choke on, and bodies that are not what their type says. */
export const BAD_BODIES = [
  ...['{', 'null', '7', '\0', '\ufeff{}', '{"a":1e999}', '{"__proto__":{"a":1}}', '{"constructor":{"prototype":{}}}'],
  `${'['.repeat(40_000)}${']'.repeat(40_000)}`,
]
  .map((text) => new Blob([text], { type: 'application/json' }))
  .concat(
    ['', 'text/plain', 'application/xml', ';', 'multipart/form-data', 'multipart/form-data; boundary=b'].map(
      (type) => new Blob(['hello'], { type })
    ),
    [
      '--b--',
      '--b\r\nno header\r\n\r\nx\r\n--b--',
      '--b\r\nContent-Disposition: form-data; name="images"; filename="a.png"\r\n\r\ncut sho',
      '--b\r\nContent-Disposition: form-data; name="description"\r\n\r\ncut sho',
      '--b\r\nContent-Disposition: form-data\r\n\r\nx\r\n--b--',
      '--b\r\nContent-Disposition: form-data; name="a"\r\nContent-Type: application/json\r\n\r\n{\r\n--b--',
      '--b\r\nContent-Disposition: form-data; name="a"\r\nContent-Type: text/plain; charset=none\r\n\r\nx\r\n--b--',
    ].map((text) => new Blob([text], { type: 'multipart/form-data; boundary=b' }))
  )

const BAD_CELLS = [...TEXTS, ...NUMBERS, ...DAYS, ...TIMES].map((cell) => `"${String(cell).replaceAll('"', '""')}"`)

/** A value sheet with one bad cell. */
export const badSheet = fc
  .tuple(fc.nat(4), oneOf(BAD_CELLS))
  .map(([at, cell]) => `name,category,rarity,date,NP\n${['Test Gnu', 'pet', 'rare', '2027-03-01', '2'].with(at, cell)}`)

const edgeText = (schema, ids) => {
  const { format, pattern, maxLength = Infinity } = schema
  if (format === 'uuid') return mostly(oneOf(ids.flatMap((id) => [id, id, id.toUpperCase()])), oneOf(ODD_IDS), 6)
  if (format === 'date' || format === 'date-time') return oneOf(format === 'date' ? DAYS : TIMES)
  const fitting = TEXTS.filter((text) => text.length <= maxLength && new RegExp(pattern ?? '').test(text))
  return fc.oneof(oneOf(['owl', 'frost-dragon', '#a7c5eb']), oneOf(['owl', ...fitting]))
}

/** Values at the edges of what a JSON schema allows. They pass validation often, and so reach the handler and the database. */
export const edgeValue = (schema, ids) => {
  const { type, properties, items, minItems = 0, maxItems = 3, minimum = -Infinity, maximum = Infinity } = schema
  const options = schema.anyOf ?? schema.oneOf
  if (options) return fc.oneof(...options.map((option) => edgeValue(option, ids)))
  if (schema.enum) return oneOf(schema.enum)
  if (type === 'boolean') return fc.boolean()
  if (type === 'string') return edgeText(schema, ids)
  if (type === 'integer' || type === 'number')
    return oneOf([minimum, maximum, ...NUMBERS].filter((n) => Number.isInteger(n) && n >= minimum && n <= maximum))
  if (type === 'array')
    return fc.array(edgeValue(items, ids), { minLength: minItems, maxLength: Math.min(maxItems, minItems + 1) })
  if (properties) {
    const fields = Object.entries(properties).map(([name, field]) => [name, edgeValue(field, ids)])
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] })
  }
  if (!schema.additionalProperties) return badValue
  const key = oneOf(schema.propertyNames?.enum ?? ['NP', 'FR', 'common'])
  return fc.dictionary(key, edgeValue(schema.additionalProperties, ids), { maxKeys: 2 })
}

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? [[], ...Object.keys(value).flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))]
    : [[]]

const replaced = (value, [key, ...rest], part) => {
  if (key === undefined) return part
  const inner = replaced(value[key], rest, part)
  return Array.isArray(value) ? value.with(Number(key), inner) : { ...value, [key]: inner }
}

/** The value with one part of it, at any depth, made bad or left out. */
export const damaged = (value) =>
  fc.tuple(oneOf(pathsIn(value)), fc.option(badValue, { nil: undefined })).map(([path, part]) => replaced(value, path, part))
