import fc from 'fast-check'
import { BAD_BODIES, badSheet, badText, damaged, edgeValue } from './badValues'

const BAD_ESCAPES = ['%', '%00', '%ED%A0%80', '%FF']
const HEADERS = [
  'authorization',
  'idempotency-key',
  'if-none-match',
  'accept-encoding',
  'content-encoding',
  'x-forwarded-for',
  'range',
]

const escaped = (value) => encodeURIComponent(String(value).toWellFormed())
const badSegment = fc.oneof(badText.map(escaped), badText.map(escaped), fc.constantFrom(...BAD_ESCAPES))

const formWith = (form, name, value, isAdded) => {
  const changed = new FormData()
  for (const entry of form) if (isAdded || entry[0] !== name) changed.append(...entry)
  changed.append(name, value)
  return changed
}

const badForm = (form) => {
  const name = fc.constantFrom(...form.keys(), ...form.keys(), 'images', '__proto__', 'constructor', '')
  const file = fc.oneof(badText, fc.uint8Array(), fc.constant(Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')))
  const anyPart = fc.tuple(
    name,
    fc.oneof(
      badText,
      file.map((data) => new Blob([data]))
    ),
    fc.boolean()
  )
  const sheet = badSheet.map((text) => ['sheet', new Blob([text]), false])
  return (form.has('sheet') ? fc.oneof(anyPart, sheet, sheet, sheet) : anyPart).map((part) => formWith(form, ...part))
}

const badJson = (valid, schema, ids) => {
  const edge = edgeValue(schema, ids)
  const oneEdgeField = fc.tuple(edge, fc.nat()).map(([fields, index]) => {
    const entries = Object.entries(fields)
    return { ...valid, ...Object.fromEntries(entries.splice(index % entries.length, 1)) }
  })
  return fc.oneof(damaged(valid), edge, oneEdgeField, edge.chain(damaged))
}

const draw = (count, field, arbitrary) => fc.sample(arbitrary, count).map((value) => ({ [field]: value }))

/**
 * Changes to a valid request, each to one part of it: `params`, `query`, `headers` or `body`.
 * `operation` is the route's entry in the OpenAPI document, and `ids` are those of things that exist.
 */
export const badRequestsFor = (method, { parameters = [], requestBody }, { params, query, body }, ids) => {
  const ofParameters = parameters.flatMap(({ name, in: place, schema }) => {
    const value = fc.oneof(badSegment, edgeValue(schema, ids).map(escaped))
    if (place === 'path')
      return draw(
        12,
        'params',
        value.map((text) => ({ ...params, [name]: text }))
      )
    const others = query.split('&').filter((pair) => !pair.startsWith(`${name}=`))
    const repeated = { query: `${name}=1&${name}=2&${name}[a]=3&__proto__=4` }
    return place === 'query'
      ? [
          repeated,
          ...draw(
            24,
            'query',
            value.map((text) => [...others, `${name}=${text}`].join('&'))
          ),
        ]
      : []
  })
  const header = fc.tuple(fc.constantFrom(...HEADERS), fc.oneof(badText.map(escaped), fc.constantFrom('ÿ\x80', 'gzip;q=x', '*')))
  const ofHeaders = draw(
    7,
    'headers',
    header.map((entry) => Object.fromEntries([entry]))
  )
  if (method === 'GET') return [...ofParameters, ...ofHeaders]

  const schema = requestBody?.content['application/json']?.schema
  const bodies = body instanceof FormData ? badForm(body) : schema && badJson(body, schema, ids)
  const rawBodies = (bodies ? BAD_BODIES : BAD_BODIES.slice(0, 2)).map((blob) => ({ body: blob }))
  return [...ofParameters, ...ofHeaders, ...rawBodies, ...(bodies ? draw(schema ? 100 : 40, 'body', bodies) : [])]
}
